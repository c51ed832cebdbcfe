import { sql } from 'kysely';
import { openJournalDatabase } from '../../src/db/openJournalDatabase';
import { createMemoryStandIns } from '../testing/testDatabase';
import { createSwitchStore } from './switches';

async function openConnection() {
  const switches = createSwitchStore();
  const { database: service, files } = await createMemoryStandIns(switches);
  const connection = await service.openDatabase('first');
  await connection.execute('CREATE TABLE item (value)');
  await connection.execute('INSERT INTO item VALUES (?)', [7]);
  return { service, files, switches, connection };
}

describe('input that the phone would mishandle', () => {
  test('a second statement is rejected', async () => {
    const { connection } = await openConnection();

    await expect(connection.execute("SELECT 'é'; SELECT 2")).rejects.toThrow(
      'more than one statement',
    );
  });

  test.each([
    ['bigint', 1n],
    ['boolean', true],
    ['undefined', undefined],
    ['NUL', 'a\0b'],
  ])('a %s parameter is rejected', async (expectedText, value) => {
    const { connection } = await openConnection();

    await expect(connection.execute('SELECT ?', [value])).rejects.toThrow(
      expectedText,
    );
  });

  test('32,767 parameters are rejected', async () => {
    const { connection } = await openConnection();

    await expect(
      connection.execute('SELECT ?', Array(32_767).fill(1)),
    ).rejects.toThrow('exceed the limit');
  });

  test('opening a name twice is rejected', async () => {
    const { service } = await openConnection();

    await expect(service.openDatabase('first')).rejects.toThrow('already open');
  });
});

describe('files', () => {
  test('rows survive closing and reopening', async () => {
    const { service, connection } = await openConnection();
    await connection.close();

    const reopened = await service.openDatabase('first');

    const { rows } = await reopened.execute('SELECT value FROM item');
    expect(rows).toEqual([{ value: 7 }]);
  });

  test('an exported database imports under another name', async () => {
    const { service } = await openConnection();

    await service.exportDatabase('first', '/cache/copy');
    await service.importDatabase('/cache/copy', 'second');

    const copy = await service.openDatabase('second');
    const { rows } = await copy.execute('SELECT value FROM item');
    expect(rows).toEqual([{ value: 7 }]);
  });

  test('exporting keeps foreign keys on', async () => {
    const { service, connection } = await openConnection();
    await connection.execute('PRAGMA foreign_keys = ON');

    await service.exportDatabase('first', '/cache/copy');

    const { rows } = await connection.execute('PRAGMA foreign_keys');
    expect(rows).toEqual([{ foreign_keys: 1 }]);
  });

  test('exporting inside a transaction is rejected', async () => {
    const { service, connection } = await openConnection();
    await connection.execute('BEGIN');

    await expect(
      service.exportDatabase('first', '/cache/copy'),
    ).rejects.toThrow('has a transaction');
  });

  test('an open journal attaches by the path in database_list', async () => {
    const { service, connection } = await openConnection();
    const journal = await openJournalDatabase(service, 'journal');
    await sql`UPDATE receipt_counter SET last_number = 5`.execute(journal);
    const [{ file }] = (await sql`PRAGMA database_list`.execute(journal)).rows;

    await connection.execute('ATTACH ? AS other', [file]);

    const { rows } = await connection.execute(
      'SELECT last_number FROM other.receipt_counter',
    );
    expect(rows).toEqual([{ last_number: 5 }]);
  });
});

describe('failure injection', () => {
  test('failStatementAt fails only the statement at its index', async () => {
    const { service, connection } = await openConnection();
    service.failStatementAt(1);

    const results = await Promise.allSettled(
      [0, 1, 2].map(() => connection.execute('SELECT 1')),
    );

    expect(results.map(result => result.status)).toEqual([
      'fulfilled',
      'rejected',
      'fulfilled',
    ]);
  });

  test('the aggregate switch fails only statements with a sum', async () => {
    const { switches, connection } = await openConnection();
    switches.setValues({ databaseAggregate: 'fail' });

    await connection.execute('SELECT count(*) FROM item');
    await expect(
      connection.execute('SELECT SUM(value) FROM item'),
    ).rejects.toThrow('databaseAggregate');
  });
});
