import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { TEST_NOW } from '../../../dev/sampleData/factories';
import { PIXEL_PNG_BASE64 } from '../../../dev/standIns/images';
import { readJournalRows, restoreFile } from '../../../dev/testing/backupFiles';
import { createTestScope } from '../../../dev/testing/testScope';
import { getFilteredTotals } from '../../db/entries/filteredEntries';
import { getBusinessProfile } from '../../db/profile/businessProfile';
import { getLogo } from '../../db/profile/logos';
import { getDraftIssueDetails } from '../../db/receipts/issueDetails';

// Owners hold files like this one. If a test here fails, add a migration:
// never regenerate the fixture.
const FIXTURE_PATH = join(__dirname, '../../../dev/fixtures/version1.salejot');

let database;

beforeEach(async () => {
  const scope = await createTestScope({ profile: null });
  await restoreFile(scope, new Uint8Array(readFileSync(FIXTURE_PATH)));
  database = scope.database;
});

test('restores the totals', async () => {
  expect(await getFilteredTotals(database, {})).toEqual({
    inMinor: 42_650n,
    outMinor: 8640n,
    entryCount: 5,
  });
});

test('restores the profile with its logo', async () => {
  const { name, logoId } = await getBusinessProfile(database);
  expect(name).toBe('Fern & Flour Bakery');
  expect((await getLogo(database, logoId)).pngBase64).toBe(PIXEL_PNG_BASE64);
});

test('restores the receipts with their items', async () => {
  expect(await readJournalRows(database)).toMatchObject({
    receipt: [
      { number: 1, customer_name: 'Corner Café' },
      { number: 2 },
      { status: 'draft' },
    ],
    line_item: [
      { description: 'Sourdough loaf', total_minor: 3600 },
      { description: 'Rye bread, per kg', total_minor: 1200 },
    ],
  });
});

test('restores the receipt counter', async () => {
  const { number } = await getDraftIssueDetails(database, new Date(TEST_NOW));
  expect(number).toBe(3);
});

test('restores the deleted entry as deleted', async () => {
  const { entry: rows } = await readJournalRows(database);
  expect(rows.filter(row => row.deleted)).toMatchObject([
    { title: 'Delivery' },
  ]);
});
