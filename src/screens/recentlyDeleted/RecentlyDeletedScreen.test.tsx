import { screen, waitFor } from '@testing-library/react-native';
import { expectRowTitles } from '../../../dev/testing/activitySteps';
import { renderApp } from '../../../dev/testing/renderApp';
import { listStoredEntries } from '../../../dev/testing/storedEntries';
import {
  pressButton,
  returnFromBackground,
} from '../../../dev/testing/userActions';
import { deleteEntries } from '../../db/entries/deletion';
import { listFilteredEntryIds } from '../../db/entries/filteredEntries';

/** Rye expires on 2027-03-25 at 08:00. Tea and Jam were deleted together. */
async function renderRecentlyDeleted(switches = {}) {
  const app = await renderApp({
    switches,
    entries: ['Rye', 'Tea', 'Jam'].map(title => ({ id: title, title })),
    async seed(database) {
      await deleteEntries(database, ['Rye'], new Date('2027-02-23T08:00'));
      await deleteEntries(
        database,
        ['Tea', 'Jam'],
        new Date('2027-03-24T08:00'),
      );
    },
  });
  app.navigate('RecentlyDeleted');
  await screen.findByRole('button', { name: 'Restore Tea' });
  return app;
}

async function listRestoredIds(app) {
  return (await listFilteredEntryIds(app.database, {})).sort();
}

test('groups the entries by days left', async () => {
  await renderRecentlyDeleted();

  const headings = screen.getAllByRole('heading', { name: /left$/ });

  expect(headings.map(heading => heading.props.children)).toEqual([
    '30 days left',
    '1 day left',
  ]);
});

test('the Settings row shows the count of deleted entries', async () => {
  const app = await renderRecentlyDeleted();
  await pressButton('Back');

  app.navigate('Tabs', { screen: 'Settings' });

  const row = screen.getByRole('button', { name: /Recently deleted/ });
  await waitFor(() => expect(row).toHaveTextContent(/Recently deleted3/));
});

describe('restoring', () => {
  test("a row's button restores that entry", async () => {
    const app = await renderRecentlyDeleted();

    await pressButton('Restore Tea');

    await screen.findByText('1 entry restored');
    expect(await listRestoredIds(app)).toEqual(['Tea']);
  });

  test('the sheet restores the entries of one deletion', async () => {
    const app = await renderRecentlyDeleted();
    await pressButton(/^Tea, /);

    await pressButton('Restore all 2 deleted together');

    await screen.findByText('2 entries restored');
    expect(await listRestoredIds(app)).toEqual(['Jam', 'Tea']);
  });

  test('Restore all restores every entry after the confirmation', async () => {
    const app = await renderRecentlyDeleted();

    await pressButton('Restore all');
    await pressButton('Restore');

    await screen.findByText('Nothing deleted');
    expect(await listRestoredIds(app)).toEqual(['Jam', 'Rye', 'Tea']);
  });

  test('a failed write is reported', async () => {
    const app = await renderRecentlyDeleted();
    app.setSwitches({ databaseWrite: 'fail' });

    await pressButton('Restore Tea');

    expect(await screen.findByText(/^Couldn't restore/)).toBeOnTheScreen();
  });
});

describe('purging', () => {
  test('the sheet purges one entry after the confirmation', async () => {
    await renderRecentlyDeleted();
    await pressButton(/^Tea, /);

    await pressButton('Delete for good');
    await screen.findByText('Delete this entry for good?');
    await pressButton('Delete for good');

    await screen.findByText('1 entry deleted for good');
    await expectRowTitles(['Jam', 'Rye']);
  });

  test('Delete all purges every entry after the confirmation', async () => {
    const app = await renderRecentlyDeleted();

    await pressButton('Delete all');
    await pressButton('Delete for good');

    await screen.findByText('Nothing deleted');
    expect(await listStoredEntries(app)).toEqual([]);
  });

  test('a declined confirmation purges nothing', async () => {
    const app = await renderRecentlyDeleted();

    await pressButton('Delete all');
    await pressButton('Cancel');

    expect(await listStoredEntries(app)).toHaveLength(3);
  });

  test('an entry is purged at a launch 30 days after its deletion', async () => {
    await renderRecentlyDeleted({ now: '2027-03-25T08:00' });

    await expectRowTitles(['Jam', 'Tea']);
  });

  test('an entry is kept at a launch one minute before it expires', async () => {
    await renderRecentlyDeleted({ now: '2027-03-25T07:59' });

    expect(screen.getByRole('heading', { name: 'Last day' })).toBeOnTheScreen();
  });

  test('an expired entry is purged on a return to the foreground on a later date', async () => {
    const app = await renderRecentlyDeleted();

    returnFromBackground(app, { now: '2027-03-26T09:00' });

    await expectRowTitles(['Jam', 'Tea']);
  });
});
