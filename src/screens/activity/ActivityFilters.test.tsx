import { screen, userEvent } from '@testing-library/react-native';
import { buildEntries } from '../../../dev/sampleData/factories';
import {
  expectRowTitles,
  getRowTitles,
  renderActivity,
} from '../../../dev/testing/activitySteps';
import {
  fillField,
  pressButton,
  selectOption,
} from '../../../dev/testing/userActions';
import * as entryRowModule from '../../components/list/EntryRow';

const ENTRIES = [
  { title: 'Rent', type: 'out', date: '2027-02-01' },
  { title: 'Rice' },
  { title: 'Äpfel' },
];
const ALL_TITLES = ['Äpfel', 'Rice', 'Rent'];
const TOTALS_STATEMENT = /count\(\*\).*instr/;

function typeQuery(text) {
  fillField('Search titles and notes', text);
}

function navigateWithFilter(app, filter) {
  app.navigate('Tabs', { screen: 'Activity', params: { filter } });
}

test('typing filters the list without a submit', async () => {
  await renderActivity({ entries: ENTRIES });

  typeQuery('apf');

  await expectRowTitles(['Äpfel']);
});

test('a keystroke renders no row before its result arrives', async () => {
  const renderSpy = jest.spyOn(entryRowModule, 'EntryRow');
  const app = await renderActivity({ entries: ENTRIES });
  await expectRowTitles(ALL_TITLES);
  app.setSwitches({ databaseAggregate: 'hang' });
  renderSpy.mockClear();

  typeQuery('r');

  expect(renderSpy.mock.calls.length).toBe(0);
});

test('a type chip filters by type', async () => {
  await renderActivity({ entries: ENTRIES });

  await selectOption('Money out');

  await expectRowTitles(['Rent']);
});

test('the Dates sheet filters by period', async () => {
  await renderActivity({ entries: ENTRIES });

  await pressButton('Dates');
  await selectOption('Last month');

  await expectRowTitles(['Rent']);
});

test('Clear filters leaves the no-results state', async () => {
  await renderActivity({ entries: ENTRIES });
  typeQuery('zucchini');

  await pressButton('Clear filters');

  await expectRowTitles(ALL_TITLES);
});

describe('the filter route parameter', () => {
  test('replaces the current filters', async () => {
    const app = await renderActivity({ entries: ENTRIES });
    typeQuery('apf');

    navigateWithFilter(app, { title: 'Rice' });

    await expectRowTitles(['Rice']);
  });

  test('shows chips that each remove one filter', async () => {
    const app = await renderActivity({ entries: ENTRIES });
    const range = { start: '2027-03-01', end: '2027-03-31' };
    navigateWithFilter(app, { title: 'Rice', range });

    await pressButton('Remove filter: Rice');

    await expectRowTitles(['Äpfel', 'Rice']);
  });

  test('applies again after its chip was removed', async () => {
    const app = await renderActivity({ entries: ENTRIES });
    const filter = { title: 'Rice' };
    navigateWithFilter(app, filter);
    await pressButton('Remove filter: Rice');
    await expectRowTitles(ALL_TITLES);

    navigateWithFilter(app, filter);

    await expectRowTitles(['Rice']);
  });

  test('does not apply again on a plain return to the tab', async () => {
    const app = await renderActivity({ entries: ENTRIES });
    navigateWithFilter(app, { title: 'Rice' });
    await pressButton('Remove filter: Rice');

    await userEvent.press(screen.getByRole('tab', { name: 'Home' }));
    await userEvent.press(screen.getByRole('tab', { name: 'Activity' }));

    expect(screen.queryByRole('button', { name: /^Remove filter/ })).toBeNull();
  });
});

describe('the summary', () => {
  test('counts and sums matches beyond the first page', async () => {
    await renderActivity({
      entries: buildEntries(120, index => ({
        date: index < 60 ? '2027-03-01' : '2027-03-02',
      })),
    });

    typeQuery('bread');

    expect(await screen.findByText('120 entries')).toBeOnTheScreen();
    expect(screen.getByText('+$1,200.00')).toBeOnTheScreen();
  });

  test('is requested after the first page and its day nets', async () => {
    const app = await renderActivity({ entries: ENTRIES });
    await expectRowTitles(ALL_TITLES);

    typeQuery('rice');
    await screen.findByText('1 entry');

    const searchStatements = app.services.database.statementLog
      .map(statement => statement.sql)
      .filter(sql => sql.includes('instr('));
    expect(searchStatements).toEqual([
      expect.stringContaining('limit'),
      expect.stringContaining('group by'),
      expect.stringMatching(TOTALS_STATEMENT),
    ]);
  });

  test('reports its own failure above the rows', async () => {
    const app = await renderActivity({ entries: ENTRIES });
    app.services.database.failStatements(TOTALS_STATEMENT);

    typeQuery('rice');

    expect(await screen.findByText("Couldn't add these up")).toBeOnTheScreen();
    expect(getRowTitles()).toEqual(['Rice']);
  });
});
