import { buildLogo } from '../../../dev/sampleData/factories';
import { buildItem } from '../../../dev/sampleData/receiptFactories';
import {
  exportBackupFile,
  previewFile,
  readJournalRows,
  restoreFile,
} from '../../../dev/testing/backupFiles';
import { registerCleanup } from '../../../dev/testing/cleanup';
import { createTestScope } from '../../../dev/testing/testScope';
import { openJournalDatabase } from '../../db/openJournalDatabase';
import { restoreBackup, undoRestore } from './restoreBackup';

/** Three journals: the phone's snapshot, its current one and the picked one. */
let previousBackup;
let currentBackup;
let pickedBackup;

beforeEach(async () => {
  [previousBackup, currentBackup, pickedBackup] = await Promise.all(
    ['Previous', 'Current', 'Picked'].map(createBackup),
  );
});

async function createBackup(name) {
  const scope = await createTestScope({
    profile: { name },
    logo: buildLogo(name),
    receipts: [{ title: name, items: [buildItem()] }],
  });
  return {
    bytes: await exportBackupFile(scope),
    rows: await readJournalRows(scope.database),
  };
}

async function createStagedScope() {
  const scope = await createTestScope({ profile: null });
  await restoreFile(scope, previousBackup.bytes);
  await restoreFile(scope, currentBackup.bytes);
  await previewFile(scope, pickedBackup.bytes);
  scope.services.database.statementLog.length = 0;
  return scope;
}

function restorePickedBackup(scope) {
  return restoreBackup(scope, 1);
}

/** Returns each statement's index, and whether it follows the COMMIT. */
async function listSteps(operation) {
  const scope = await createStagedScope();
  await operation(scope);
  const statements = scope.services.database.statementLog.map(({ sql }) => sql);
  const commitIndex = statements.indexOf('COMMIT');
  expect(commitIndex).toBeGreaterThan(0);
  return statements.map((_, index) => ({
    index,
    isCommitted: index > commitIndex,
  }));
}

/**
 * Simulates the end of the process: no statement runs from `statementIndex`
 * on, not even a ROLLBACK. Returns the scope of the next launch.
 */
async function terminateAtStatement(statementIndex, operation) {
  const scope = await createStagedScope();
  const service = scope.services.database;
  service.failStatements({
    test: () => service.statementLog.length > statementIndex,
  });
  await Promise.allSettled([operation(scope)]);
  await scope.database.destroy();

  service.clearFailures();
  const database = await openJournalDatabase(service, scope.databaseName);
  registerCleanup(() => database.destroy());
  return { ...scope, database };
}

async function expectJournal({ database }, expectedJournal) {
  expect(await readJournalRows(database)).toEqual(expectedJournal.rows);
}

test('a restore terminated at any statement leaves a whole journal and its snapshot', async () => {
  for (const { index, isCommitted } of await listSteps(restorePickedBackup)) {
    const scope = await terminateAtStatement(index, restorePickedBackup);
    await expectJournal(scope, isCommitted ? pickedBackup : currentBackup);

    await undoRestore(scope);
    await expectJournal(scope, isCommitted ? currentBackup : previousBackup);
  }
});

test('an undo terminated at any statement leaves a whole journal', async () => {
  for (const { index, isCommitted } of await listSteps(undoRestore)) {
    const scope = await terminateAtStatement(index, undoRestore);
    await expectJournal(scope, isCommitted ? previousBackup : currentBackup);
  }
});

test('a restore can be repeated after a statement fails before the commit', async () => {
  const steps = await listSteps(restorePickedBackup);
  const scope = await createStagedScope();
  for (const { index } of steps.filter(step => !step.isCommitted)) {
    scope.services.database.failStatementAt(index);
    await expect(restorePickedBackup(scope)).rejects.toThrow(
      /Simulated failure/,
    );
    await expectJournal(scope, currentBackup);
  }

  await restorePickedBackup(scope);

  await expectJournal(scope, pickedBackup);
});

test('a restore resolves if a statement fails after the commit', async () => {
  const steps = await listSteps(restorePickedBackup);
  for (const { index } of steps.filter(step => step.isCommitted)) {
    const scope = await createStagedScope();
    scope.services.database.failStatementAt(index);
    await restorePickedBackup(scope);
    await expectJournal(scope, pickedBackup);
  }
});

test('a restore replaces nothing if the snapshot cannot be written', async () => {
  const scope = await createStagedScope();
  scope.setSwitches({ fileWrite: 'fail' });
  await expect(restorePickedBackup(scope)).rejects.toThrow('fileWrite');
  await expectJournal(scope, currentBackup);
});
