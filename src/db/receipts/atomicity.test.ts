import { buildProfile, TEST_NOW } from '../../../dev/sampleData/factories';
import {
  buildItem,
  buildReceiptInput,
  createDraftReceipt,
  createIssuedReceipt,
} from '../../../dev/sampleData/receiptFactories';
import { createTestScope } from '../../../dev/testing/testScope';
import { saveBusinessProfile } from '../profile/businessProfile';
import { issueReceipt } from './issueReceipt';
import { saveReceipt } from './saveReceipt';

const now = new Date(TEST_NOW);
const CHANGES = {
  customerName: 'Corner Café',
  items: [buildItem(), buildItem()],
  sale: { title: 'Order' },
};
let database;
let databaseService;

beforeEach(async () => {
  const scope = await createTestScope();
  database = scope.database;
  databaseService = scope.services.database;
});

async function readAllRows() {
  const tables = await database.introspection.getTables();
  return Promise.all(
    tables.map(({ name }) => database.selectFrom(name).selectAll().execute()),
  );
}

/** Fails each statement of `operation` in turn, from BEGIN to COMMIT. */
async function expectRollbackAtEachStatement(operation) {
  const rowsBefore = await readAllRows();
  let failedStatement;
  for (let index = 0; failedStatement !== 'COMMIT'; index++) {
    databaseService.statementLog.length = 0;
    databaseService.failStatementAt(index);
    await expect(operation()).rejects.toThrow('Simulated failure');
    failedStatement = databaseService.statementLog[index].sql;
    expect(await readAllRows()).toEqual(rowsBefore);
  }
  await operation();
  expect(await readAllRows()).not.toEqual(rowsBefore);
}

test('saving a new sale rolls back at each statement', async () => {
  await expectRollbackAtEachStatement(() =>
    saveReceipt(database, buildReceiptInput(CHANGES), now),
  );
});

test('saving an issued receipt again rolls back at each statement', async () => {
  const entryId = await createIssuedReceipt(database, { items: [buildItem()] });
  await saveBusinessProfile(database, buildProfile({ name: 'Mill Deli' }));

  await expectRollbackAtEachStatement(() =>
    saveReceipt(database, buildReceiptInput({ ...CHANGES, entryId }), now),
  );
});

test('issuing rolls back at each statement', async () => {
  const entryId = await createDraftReceipt(database);

  await expectRollbackAtEachStatement(() =>
    issueReceipt(database, entryId, now),
  );
});
