import fc from 'fast-check';
import { buildEntry } from '../../../dev/sampleData/factories';
import {
  createBackupFile,
  editSqliteFile,
  exportBackupFile,
  listStoredFiles,
  previewFile,
  readJournalRows,
} from '../../../dev/testing/backupFiles';
import { createTestScope } from '../../../dev/testing/testScope';
import { createEntry, updateEntry } from '../../db/entries/entries';
import { previewRestore } from './previewRestore';

const PAGE_SIZE = 4096;

describe('preview', () => {
  it('describes the backup and the journal that it replaces', async () => {
    const bytes = await createBackupFile({
      profile: { name: 'Corner Café' },
      entries: [{ date: '2027-01-05' }],
      receipts: [{}],
      switches: { now: '2027-03-21T18:00' },
    });
    const scope = await createTestScope({ entries: [{}] });

    expect((await previewFile(scope, bytes)).preview).toMatchObject({
      exportedAt: new Date('2027-03-21T18:00'),
      backup: {
        businessName: 'Corner Café',
        entryCount: 2,
        receiptCount: 1,
        dateSpan: { start: '2027-01-05', end: '2027-03-21' },
      },
      journal: { businessName: 'Fern & Flour Bakery', entryCount: 1 },
    });
  });

  it('counts the entries logged or edited after the backup', async () => {
    const scope = await createTestScope({ entries: [{}, { id: 'edited' }] });
    const bytes = await exportBackupFile(scope);
    const later = new Date('2027-03-25T10:00');
    await createEntry(scope.database, buildEntry(), later);
    await updateEntry(scope.database, { ...buildEntry(), id: 'edited' }, later);

    expect((await previewFile(scope, bytes)).preview.missingEntryCount).toBe(2);
  });

  it('matches entries by id, whatever their sequence numbers', async () => {
    const bytes = await createBackupFile({
      entries: [{ id: 'shared' }, { id: 'backupOnly' }],
    });
    const scope = await createTestScope({
      entries: [{ id: 'journalOnly' }, { id: 'shared' }],
    });

    expect((await previewFile(scope, bytes)).preview.missingEntryCount).toBe(1);
  });

  it.each([
    ['backup', [{}, {}], [{}]],
    ['journal', [{}], [{}, {}]],
  ])(
    'continues the numbers of the %s if its counter is higher',
    async (_, backupReceipts, journalReceipts) => {
      const bytes = await createBackupFile({ receipts: backupReceipts });
      const scope = await createTestScope({ receipts: journalReceipts });
      expect((await previewFile(scope, bytes)).preview.minReceiptNumber).toBe(
        3,
      );
    },
  );
});

describe('refusal', () => {
  const createSqlEdit = sql => bytes => editSqliteFile(bytes, sql);

  it.each([
    ['a file of 0 bytes', 'empty', () => ''],
    [
      'a journal without a profile',
      'empty',
      createSqlEdit('DELETE FROM business_profile'),
    ],
    ['a CSV file', 'notBackup', () => 'Date,Title,Amount\n'.repeat(20)],
    [
      'the database of another app',
      'notBackup',
      () => editSqliteFile(new Uint8Array(), 'CREATE TABLE note (body)'),
    ],
    [
      'a file without its last page',
      'damaged',
      bytes => bytes.slice(0, -PAGE_SIZE),
    ],
    ['a file without its last byte', 'damaged', bytes => bytes.slice(0, -1)],
    [
      'a file with a zeroed page',
      'damaged',
      bytes => bytes.fill(0, -PAGE_SIZE),
    ],
    [
      'a receipt without its entry',
      'damaged',
      createSqlEdit('DELETE FROM entry'),
    ],
    [
      'a negative amount',
      'damaged',
      createSqlEdit(
        'PRAGMA ignore_check_constraints = ON; UPDATE entry SET amount_minor = -1',
      ),
    ],
    [
      'a newer schema version',
      'newerVersion',
      createSqlEdit('PRAGMA user_version = 99'),
    ],
  ])(
    'refuses %s as %s, and changes nothing',
    async (_, errorCode, editFile) => {
      const content = await editFile(
        await createBackupFile({ receipts: [{}] }),
      );
      const scope = await createTestScope({ entries: [{}] });
      const rows = await readJournalRows(scope.database);

      expect(await previewFile(scope, content)).toEqual({
        kind: 'refused',
        errorCode,
      });
      expect(await readJournalRows(scope.database)).toEqual(rows);
      expect(await listStoredFiles(scope)).toEqual([]);
    },
  );

  it('refuses a file that is cut anywhere after its header as damaged', async () => {
    const scope = await createTestScope({ receipts: [{}] });
    const bytes = await exportBackupFile(scope);
    const byteCounts = fc.integer({ min: 100, max: bytes.length - 1 });

    await fc.assert(
      fc.asyncProperty(byteCounts, async byteCount => {
        const result = await previewFile(scope, bytes.slice(0, byteCount));
        expect(result.errorCode).toBe('damaged');
      }),
    );
  });

  it('refuses a file over 500 MB without copying it', async () => {
    const copyToCache = jest.fn();
    const result = await previewRestore(await createTestScope(), {
      fileName: 'video.mp4',
      byteCount: 500 * 1024 * 1024 + 1,
      copyToCache,
    });

    expect(result.errorCode).toBe('tooLarge');
    expect(copyToCache).not.toHaveBeenCalled();
  });

  it('refuses a file that cannot be copied as unreadable', async () => {
    const scope = await createTestScope({ switches: { fileWrite: 'fail' } });
    const result = await previewFile(scope, await createBackupFile());
    expect(result.errorCode).toBe('unreadable');
  });
});
