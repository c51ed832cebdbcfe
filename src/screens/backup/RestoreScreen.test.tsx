import { screen, waitFor } from '@testing-library/react-native';
import {
  buildEntry,
  buildLogo,
  TEST_NOW,
} from '../../../dev/sampleData/factories';
import {
  createBackupFile,
  editSqliteFile,
} from '../../../dev/testing/backupFiles';
import { renderApp } from '../../../dev/testing/renderApp';
import { fillField, pressButton } from '../../../dev/testing/userActions';
import { createEntry } from '../../db/entries/entries';
import { getBusinessProfile } from '../../db/profile/businessProfile';
import { getDraftIssueDetails } from '../../db/receipts/issueDetails';
import {
  getJournalDatabaseName,
  getStagedDatabaseName,
} from '../../workflows/journal';

const NOW = new Date(TEST_NOW);
const JOURNAL = { logo: buildLogo('bakery'), entries: [{ amountMinor: 100 }] };
const BACKUP = {
  profile: { name: 'Corner Café', currency: 'EUR' },
  receipts: [
    { amountMinor: 2000, date: '2027-03-20' },
    { amountMinor: 500, date: '2027-03-21' },
  ],
};

async function pickFile({ services }, content) {
  services.documentPicker.pickedDocument = { fileName: 'a.salejot', content };
  await pressButton(/^Choose (a|another) file$/);
}

async function openRestore() {
  const app = await renderApp(JOURNAL);
  app.navigate('Tabs', { screen: 'Settings' });
  await pressButton(/^Back up and restore/);
  await pressButton(/^Restore a backup/);
  return app;
}

async function openPreview() {
  const app = await openRestore();
  await pickFile(app, await createBackupFile(BACKUP));
  await screen.findByText('In this backup');
  return app;
}

async function confirmRestore() {
  await pressButton('Restore this backup');
  await pressButton('Replace journal');
}

async function expectBusinessName({ database }, expectedName) {
  expect((await getBusinessProfile(database)).name).toBe(expectedName);
}

test('shows what the backup holds and what it replaces', async () => {
  await openPreview();
  expect(screen.getByText('Corner Café')).toBeVisible();
  expect(screen.getByText('R-0003')).toBeVisible();
  expect(screen.getByText('1 entry · 0 receipts')).toBeVisible();
  expect(screen.getByText(/^1 entry on this phone is new/)).toBeVisible();
});

test('changes nothing if the owner cancels', async () => {
  const app = await openPreview();
  await pressButton('Restore this backup');
  await pressButton('Cancel');
  await expectBusinessName(app, 'Fern & Flour Bakery');
});

test('shows the restored figures on Home', async () => {
  await openPreview();
  await confirmRestore();
  await pressButton('Go to Home');
  expect(
    await screen.findByRole('button', { name: /^Profit, €25\.00/ }),
  ).toBeVisible();
});

test('reports no error when the logo in use is replaced', async () => {
  const app = await openPreview();
  await confirmRestore();
  await screen.findByText('Your journal is restored');
  expect(app.services.crashReporter.reportedErrors).toEqual([]);
});

test('completes Setup', async () => {
  const app = await renderApp({ profile: null });
  await pressButton('Restore from a backup');
  await pickFile(app, await createBackupFile(BACKUP));
  await pressButton('Restore this backup');

  expect(await screen.findByText('Your journal is restored')).toBeVisible();
  expect(
    await screen.findByRole('button', { name: /^Profit, €25\.00/ }),
  ).toBeVisible();
});

test('applies a raised receipt number', async () => {
  const app = await openPreview();
  fillField('Next receipt number', '20');
  await confirmRestore();
  await screen.findByText('Your next receipt will be R-0020.');
  expect((await getDraftIssueDetails(app.database, NOW)).number).toBe(20);
});

test('refuses a receipt number that is taken', async () => {
  await openPreview();
  fillField('Next receipt number', '2');
  await pressButton('Restore this backup');
  expect(await screen.findByText(/Use 3 or higher/)).toBeVisible();
});

test('keeps the typed number for a retry after a failure', async () => {
  const app = await openPreview();
  fillField('Next receipt number', '20');
  app.setSwitches({ databaseWrite: 'fail' });
  await confirmRestore();
  await screen.findByText(/^Couldn't restore, and nothing has changed/);

  app.setSwitches({ databaseWrite: 'succeed' });
  await confirmRestore();

  expect(await screen.findByText(/will be R-0020/)).toBeVisible();
});

test('stays open while it restores', async () => {
  const app = await openPreview();
  app.setSwitches({ databaseWrite: 'hang' });
  await confirmRestore();
  await screen.findByText('Restoring your journal');
  await pressButton('Back');
  expect(screen.getByText('Restoring your journal')).toBeVisible();
});

test.each([
  [/incomplete or damaged/, bytes => bytes.slice(0, 5000)],
  [
    /from a newer Salejot/,
    bytes => editSqliteFile(bytes, 'PRAGMA user_version = 99'),
  ],
])('names the cause of the refusal %s', async (expectedTitle, editFile) => {
  const app = await openRestore();

  await pickFile(app, await editFile(await createBackupFile(BACKUP)));

  expect(await screen.findByText(expectedTitle)).toBeVisible();
});

test('accepts another file after a refusal', async () => {
  const app = await openRestore();
  const bytes = await createBackupFile(BACKUP);
  await pickFile(app, bytes.slice(0, 5000));
  await screen.findByText('This backup is incomplete or damaged');

  await pickFile(app, bytes);

  expect(await screen.findByText('Corner Café')).toBeVisible();
});

test('deletes the staged database when it closes', async () => {
  const { services, user } = await openPreview();
  const stagedName = getStagedDatabaseName(getJournalDatabaseName(user.id));
  expect(await services.database.hasDatabase(stagedName)).toBe(true);

  await pressButton('Back');

  await waitFor(async () =>
    expect(await services.database.hasDatabase(stagedName)).toBe(false),
  );
});

describe('undo', () => {
  it('returns to Backup with the replaced journal', async () => {
    const app = await openPreview();
    await confirmRestore();
    await pressButton('Undo restore');
    await pressButton('Yes, undo it');

    await screen.findByText('Last backup');
    await expectBusinessName(app, 'Fern & Flour Bakery');
  });

  it('warns about an entry that was logged since', async () => {
    const app = await openPreview();
    await confirmRestore();
    await screen.findByText('Your journal is restored');
    await createEntry(app.database, buildEntry(), NOW);
    await app.relaunch();

    app.navigate('Backup');
    await pressButton(/^Undo restore/);

    expect(await screen.findByText(/includes 1 entry/)).toBeVisible();
  });
});
