import {
  buildLogo,
  buildProfile,
  TEST_NOW,
} from '../../../dev/sampleData/factories';
import {
  buildItem,
  createIssuedReceipt,
} from '../../../dev/sampleData/receiptFactories';
import { createTestScope } from '../../../dev/testing/testScope';
import { deleteEntries } from '../../db/entries/deletion';
import { saveBusinessProfile } from '../../db/profile/businessProfile';
import { getLogoFileUri } from '../profile/logoFiles';
import { purgeEntries } from './purgeEntries';

const NOW = new Date(TEST_NOW);
const LOGO = buildLogo();
const TABLES = ['entry', 'receipt', 'line_item', 'recent_title', 'logo'];

/** The deleted sale's receipt is the only remaining user of `LOGO`. */
async function createScopeWithDeletedSale() {
  const scope = await createTestScope({ logo: LOGO });
  const { database } = scope;
  const entryId = await createIssuedReceipt(database, { items: [buildItem()] });
  await saveBusinessProfile(database, buildProfile({ logoId: null }));
  await deleteEntries(database, [entryId], NOW);
  return scope;
}

async function listNonEmptyTables(database) {
  const rowsByTable = await Promise.all(
    TABLES.map(table => database.selectFrom(table).selectAll().execute()),
  );
  return TABLES.filter((_, index) => rowsByTable[index].length > 0);
}

test('leaves no row of the sale in any table', async () => {
  const scope = await createScopeWithDeletedSale();

  await purgeEntries(scope, { kind: 'all' });

  expect(await listNonEmptyTables(scope.database)).toEqual([]);
});

test('deletes the file of a logo that became unused', async () => {
  const scope = await createScopeWithDeletedSale();
  const logoPath = `${scope.fileDirectory}/logos/${LOGO.id}.png`;
  await getLogoFileUri(scope, LOGO.id);
  expect(await scope.services.files.hasFile(logoPath)).toBe(true);

  await purgeEntries(scope, { kind: 'all' });

  expect(await scope.services.files.hasFile(logoPath)).toBe(false);
});

test('a failure of the last statement rolls the purge back', async () => {
  const scope = await createScopeWithDeletedSale();
  scope.services.database.failStatements(/delete from "logo"/);

  await expect(purgeEntries(scope, { kind: 'all' })).rejects.toThrow(
    'Simulated failure',
  );

  expect(await listNonEmptyTables(scope.database)).toEqual(TABLES);
});
