import {
  buildLogo,
  TEST_NOW,
  TEST_TODAY,
} from '../../../dev/sampleData/factories';
import {
  createBackupFile,
  listStoredFiles,
  previewFile,
  readJournalRows,
  restoreFile,
} from '../../../dev/testing/backupFiles';
import { createTestScope } from '../../../dev/testing/testScope';
import { getBackupStatus } from '../../db/backup/backupStatus';
import { getLastRestore } from '../../db/backup/lastRestore';
import { getEntitlement } from '../../db/entitlement/entitlement';
import { getFilteredTotals } from '../../db/entries/filteredEntries';
import { getBusinessProfile } from '../../db/profile/businessProfile';
import { getLogo } from '../../db/profile/logos';
import { getDraftIssueDetails } from '../../db/receipts/issueDetails';
import { getRemainingQuota } from '../../db/receipts/quota';
import { getStoredTotals, storeTotals } from '../../db/totals/storedTotals';
import { deleteJournal } from '../journal';
import { getLogoFileUri } from '../profile/logoFiles';
import { restoreBackup, undoRestore } from './restoreBackup';

const NOW = new Date(TEST_NOW);

async function createRestoredScope({ backup = {}, journal = {} }) {
  const scope = await createTestScope(journal);
  await restoreFile(scope, await createBackupFile(backup));
  return scope;
}

async function getNextReceiptNumber({ database }) {
  return (await getDraftIssueDetails(database, NOW)).number;
}

describe('restoreBackup', () => {
  it('gives a new phone the totals, the logo and the next receipt number', async () => {
    const logo = buildLogo('logo');
    const scope = await createRestoredScope({
      backup: {
        logo,
        entries: [{ type: 'out', amountMinor: 3050 }],
        receipts: [{ amountMinor: 4000 }, { amountMinor: 6000 }],
      },
      journal: { profile: null },
    });
    const { logoId } = await getBusinessProfile(scope.database);

    expect(await getFilteredTotals(scope.database, {})).toEqual({
      inMinor: 10_000n,
      outMinor: 3050n,
      entryCount: 3,
    });
    expect(await getLogo(scope.database, logoId)).toEqual(logo);
    expect(await getNextReceiptNumber(scope)).toBe(3);
  });

  it("keeps the journal's receipt counter if it is higher", async () => {
    const scope = await createRestoredScope({
      backup: { receipts: [{}] },
      journal: { receipts: [{}, {}] },
    });
    expect(await getNextReceiptNumber(scope)).toBe(3);
  });

  it('raises the counter to nextReceiptNumber', async () => {
    const scope = await createTestScope();
    await restoreFile(scope, await createBackupFile({ receipts: [{}] }), 20);
    expect(await getNextReceiptNumber(scope)).toBe(20);
  });

  it('keeps the higher quota count of each month', async () => {
    const february = { date: '2027-02-10' };
    const { database } = await createRestoredScope({
      backup: { receipts: [february, february, february, {}] },
      journal: { receipts: [february, {}, {}] },
    });
    expect(await getRemainingQuota(database, february.date)).toBe(0);
    expect(await getRemainingQuota(database, TEST_TODAY)).toBe(1);
  });

  it('does not grant Pro', async () => {
    const { database } = await createRestoredScope({ backup: { isPro: true } });
    expect((await getEntitlement(database)).plan).toBe('free');
  });

  it.each([
    { isPro: true, watermark: 0 },
    { isPro: false, watermark: 1 },
  ])(
    'restores a free receipt with watermark $watermark if isPro is $isPro',
    async ({ isPro, watermark }) => {
      const { database } = await createRestoredScope({
        backup: { receipts: [{}] },
        journal: { isPro },
      });
      expect((await readJournalRows(database)).receipt).toMatchObject([
        { watermark },
      ]);
    },
  );

  it('clears the cached totals', async () => {
    const scope = await createTestScope();
    const range = { start: TEST_TODAY, end: TEST_TODAY };
    const totals = { inMinor: 1n, outMinor: 0n, computedAt: NOW };
    await storeTotals(scope.database, range, totals);

    await restoreFile(scope, await createBackupFile());

    expect(await getStoredTotals(scope.database, range)).toBeNull();
  });

  it("takes the file's time as that of the last backup", async () => {
    const now = '2027-03-21T18:00';
    const scope = await createRestoredScope({ backup: { switches: { now } } });
    const { lastBackupAt } = await getBackupStatus(scope.database);
    expect(lastBackupAt).toEqual(new Date(now));
  });

  it('deletes the file of a replaced logo', async () => {
    const scope = await createTestScope({ logo: buildLogo('replaced') });
    await getLogoFileUri(scope, 'replaced');
    const [logoPath] = await listStoredFiles(scope);

    await restoreFile(scope, await createBackupFile());

    expect(logoPath).toMatch(/replaced\.png$/);
    expect(await listStoredFiles(scope)).not.toContain(logoPath);
  });

  it('keeps only the snapshot of the last restore', async () => {
    const scope = await createRestoredScope({});
    await restoreFile(scope, await createBackupFile());
    expect(await listStoredFiles(scope)).toEqual([
      `${scope.fileDirectory}/snapshot-1.sqlite`,
    ]);
  });

  it('offers no undo after a restore during Setup', async () => {
    const scope = await createRestoredScope({ journal: { profile: null } });
    expect(await getLastRestore(scope.database)).toBeNull();
  });

  it('rejects if no file is staged', async () => {
    const scope = await createTestScope({ entries: [{}] });
    await expect(restoreBackup(scope, 1)).rejects.toThrow(/application_id/);
    expect((await readJournalRows(scope.database)).entry).toHaveLength(1);
  });
});

describe('undoRestore', () => {
  it('returns to the journal before the last of two restores', async () => {
    const scope = await createRestoredScope({ backup: { entries: [{}] } });
    const rows = await readJournalRows(scope.database);
    await restoreFile(scope, await createBackupFile());

    await undoRestore(scope);

    expect(await readJournalRows(scope.database)).toEqual(rows);
  });

  it('keeps the higher receipt counter and quota count', async () => {
    const scope = await createRestoredScope({ backup: { receipts: [{}, {}] } });
    await undoRestore(scope);
    expect(await getNextReceiptNumber(scope)).toBe(3);
    expect(await getRemainingQuota(scope.database, TEST_TODAY)).toBe(1);
  });

  it('deletes the snapshot and its record', async () => {
    const scope = await createRestoredScope({});
    await undoRestore(scope);
    expect(await getLastRestore(scope.database)).toBeNull();
    expect(await listStoredFiles(scope)).toEqual([]);
  });
});

test('deleteJournal deletes the snapshot and the staged database', async () => {
  const scope = await createRestoredScope({});
  await previewFile(scope, await createBackupFile());
  expect(await listStoredFiles(scope)).toHaveLength(2);
  await scope.database.destroy();

  await deleteJournal(scope.services, 'test-user');

  expect(await listStoredFiles(scope)).toEqual([]);
});
