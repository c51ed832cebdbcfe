import { buildEntries } from '../dev/sampleData/factories';
import {
  deleteSelection,
  dragRowLeft,
  getEntryRow,
  getEntryRows,
  openActivity,
  startSelection,
} from './steps/activity';
import { expect, test } from './support/fixtures';

/** Scrolls down in steps, since each page loads at the end of the last. */
async function scrollListTo(page, offset) {
  await expect
    .poll(
      () =>
        getEntryRows(page)
          .first()
          .evaluate((row, scrollTop) => {
            let list = row;
            while (getComputedStyle(list).overflowY !== 'auto') {
              list = list.parentElement;
            }
            list.scrollTop = scrollTop;
            return list.scrollTop;
          }, offset),
      { intervals: [200], timeout: 60_000 },
    )
    .toBe(offset);
}

test('with 100,000 entries fewer than 60 rows are mounted', async ({
  page,
  openApp,
}) => {
  await openApp({ generatedEntryCount: 100_000 });
  await openActivity(page);

  await scrollListTo(page, 50_000);

  expect(await getEntryRows(page).count()).toBeLessThan(60);
});

test('a deletion far down the list keeps the scroll position', async ({
  page,
  openApp,
}) => {
  await openApp({
    entries: buildEntries(1000, index => ({ title: `Sale ${1000 - index}` })),
  });
  await openActivity(page);
  const { height } = await getEntryRow(page, 'Sale 2').boundingBox();
  await scrollListTo(page, 500 * height);

  await startSelection(page, getEntryRow(page, 'Sale 503'));
  await deleteSelection(page);

  await expect(page.getByText('1 entry deleted')).toBeVisible();
  await expect(getEntryRow(page, 'Sale 504')).toBeInViewport();
});

test('releasing a long press on the amount keeps the row selected', async ({
  page,
  openApp,
}) => {
  await openApp({ entries: [{ amountMinor: 450 }, { amountMinor: 100 }] });
  await openActivity(page);
  await expect(getEntryRows(page)).toHaveCount(2);

  await startSelection(page, page.getByText('+$4.50').last());

  await expect(page.getByRole('checkbox', { name: '+$4.50' })).toBeChecked();
});

test('a swipe to the left opens Add entry with the same title', async ({
  page,
  openApp,
}) => {
  await openApp({ entries: [{ title: 'Rye loaf' }] });
  await openActivity(page);

  await dragRowLeft(page, getEntryRow(page, 'Rye loaf'));
  await page.mouse.up();

  await expect(page.getByRole('heading', { name: 'Add entry' })).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(getEntryRows(page)).toHaveText([/Rye loaf/, /Rye loaf/]);
});
