import fc from 'fast-check';
import { buildEntry, TEST_NOW } from '../../../dev/sampleData/factories';
import {
  buildLogo,
  exportBackupFile,
  readJournalRows,
  restoreFile,
} from '../../../dev/testing/backupFiles';
import { createTestScope } from '../../../dev/testing/testScope';
import { saveImport } from '../../db/csv/csvImport';
import { deleteEntries } from '../../db/entries/deletion';
import { addDaysToDate } from '../../domain/localDate';
import { purgeEntries } from '../activity/purgeEntries';
import { undoRestore } from './restoreBackup';

const NOW = new Date(TEST_NOW);
const PROPERTY_OPTIONS = { numRuns: 25 };

const texts = fc
  .string({ unit: 'grapheme-composite', minLength: 1, maxLength: 20 })
  .filter(text => text.trim() !== '');

const entries = fc.record({
  type: fc.constantFrom('in', 'out'),
  amountMinor: fc.bigInt({ min: 1n, max: 99_999_999_999n }).map(Number),
  title: texts,
  note: fc.option(texts),
  date: fc.nat(1000).map(dayCount => addDaysToDate('2025-01-01', dayCount)),
});

const items = fc.record({
  description: texts,
  quantityThousandths: fc.integer({ min: 1000, max: 99_000 }),
  unitPriceMinor: fc.integer({ min: 1, max: 1_000_000 }),
});

const receipts = fc.record({
  customerName: texts,
  isDraft: fc.boolean(),
  items: fc.array(items, { maxLength: 3 }),
});

const journals = fc.record({
  profile: fc.record({ name: texts, currency: fc.constantFrom('USD', 'JPY') }),
  logo: fc.option(fc.uuid().map(buildLogo), { nil: undefined }),
  entries: fc.array(entries),
  receipts: fc.array(receipts, { maxLength: 3 }),
  importedEntries: fc.array(entries, { minLength: 1 }),
});

/** Adds a deleted entry, and a purged one that leaves a sequence number gap. */
async function createJournal({ importedEntries, ...seed }) {
  const scope = await createTestScope({
    ...seed,
    entries: [{ id: 'purged' }, { id: 'deleted' }, ...seed.entries],
  });
  const newImport = {
    fileName: 'sales.csv',
    entries: importedEntries.map(buildEntry),
  };
  await saveImport(scope.database, newImport, NOW, async () => {});
  await deleteEntries(scope.database, ['purged', 'deleted'], NOW);
  await purgeEntries(scope, { kind: 'entry', entryId: 'purged' });
  return scope;
}

test("a restore over any journal yields the backup's rows", async () => {
  await fc.assert(
    fc.asyncProperty(journals, journals, async (sourceSeed, targetSeed) => {
      const source = await createJournal(sourceSeed);
      const target = await createJournal(targetSeed);

      await restoreFile(target, await exportBackupFile(source));

      expect(await readJournalRows(target.database)).toEqual(
        await readJournalRows(source.database),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('an undo of any restore yields the replaced rows', async () => {
  await fc.assert(
    fc.asyncProperty(journals, journals, async (sourceSeed, targetSeed) => {
      const bytes = await exportBackupFile(await createJournal(sourceSeed));
      const target = await createJournal(targetSeed);
      const rows = await readJournalRows(target.database);

      await restoreFile(target, bytes);
      await undoRestore(target);

      expect(await readJournalRows(target.database)).toEqual(rows);
    }),
    PROPERTY_OPTIONS,
  );
});
