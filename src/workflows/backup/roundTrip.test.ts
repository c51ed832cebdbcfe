import fc from 'fast-check';
import {
  buildEntry,
  buildLogo,
  TEST_NOW,
} from '../../../dev/sampleData/factories';
import {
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

const textArbitrary = fc
  .string({ unit: 'grapheme-composite', minLength: 1, maxLength: 20 })
  .filter(text => text.trim() !== '');

const entryArbitrary = fc.record({
  type: fc.constantFrom('in', 'out'),
  amountMinor: fc.bigInt({ min: 1n, max: 99_999_999_999n }).map(Number),
  title: textArbitrary,
  note: fc.option(textArbitrary),
  date: fc.nat(1000).map(dayCount => addDaysToDate('2025-01-01', dayCount)),
});

const itemArbitrary = fc.record({
  description: textArbitrary,
  quantityThousandths: fc.integer({ min: 1000, max: 99_000 }),
  unitPriceMinor: fc.integer({ min: 1, max: 1_000_000 }),
});

const receiptArbitrary = fc.record({
  customerName: textArbitrary,
  isDraft: fc.boolean(),
  items: fc.array(itemArbitrary, { maxLength: 3 }),
});

const journalArbitrary = fc.record({
  profile: fc.record({
    name: textArbitrary,
    currency: fc.constantFrom('USD', 'JPY'),
  }),
  logo: fc.option(fc.uuid().map(buildLogo), { nil: undefined }),
  entries: fc.array(entryArbitrary),
  receipts: fc.array(receiptArbitrary, { maxLength: 3 }),
  importedEntries: fc.array(entryArbitrary, { minLength: 1 }),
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
    fc.asyncProperty(
      journalArbitrary,
      journalArbitrary,
      async (sourceSeed, targetSeed) => {
        const source = await createJournal(sourceSeed);
        const target = await createJournal(targetSeed);

        await restoreFile(target, await exportBackupFile(source));

        expect(await readJournalRows(target.database)).toEqual(
          await readJournalRows(source.database),
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('an undo of any restore yields the replaced rows', async () => {
  await fc.assert(
    fc.asyncProperty(
      journalArbitrary,
      journalArbitrary,
      async (sourceSeed, targetSeed) => {
        const bytes = await exportBackupFile(await createJournal(sourceSeed));
        const target = await createJournal(targetSeed);
        const rows = await readJournalRows(target.database);

        await restoreFile(target, bytes);
        await undoRestore(target);

        expect(await readJournalRows(target.database)).toEqual(rows);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
