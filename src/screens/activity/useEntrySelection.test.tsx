import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { buildEntries } from '../../../dev/sampleData/factories';
import { createIssuedReceipt } from '../../../dev/sampleData/receiptFactories';
import {
  expectRowTitles,
  getRowTitles,
  longPressRow,
  renderActivity,
} from '../../../dev/testing/activitySteps';
import { pressButton, selectOption } from '../../../dev/testing/userActions';
import * as entryRowModule from '../../components/list/EntryRow';

const ENTRIES = [
  { id: 'rye', title: 'Rye' },
  { id: 'tea', title: 'Tea' },
  { id: 'jam', title: 'Jam' },
];

async function renderWithTeaSelected() {
  const app = await renderActivity({ entries: ENTRIES });
  await longPressRow('tea');
  await screen.findByText('1 selected');
  return app;
}

function pressCheckbox(name) {
  return userEvent.press(screen.getByRole('checkbox', { name }));
}

async function deleteSelection() {
  await pressButton(/^Delete \(/);
  await pressButton('Delete');
}

describe('selecting', () => {
  test('a long press checks only that row', async () => {
    await renderWithTeaSelected();

    expect(
      screen.getByRole('checkbox', { checked: true }),
    ).toHaveAccessibleName(/^Tea/);
  });

  test('the longpress accessibility action starts a selection', async () => {
    await renderActivity({ entries: ENTRIES });
    const row = await screen.findByRole('button', { name: /^Tea/ });

    fireEvent(row, 'accessibilityAction', {
      nativeEvent: { actionName: 'longpress' },
    });

    expect(screen.getByRole('checkbox', { name: /^Tea/ })).toBeChecked();
  });

  test('a selection hides the tab bar', async () => {
    await renderWithTeaSelected();

    expect(screen.queryByRole('tab', { name: 'Home' })).toBeNull();
  });

  test('selecting one more row renders no other row', async () => {
    const renderSpy = jest.spyOn(entryRowModule, 'EntryRow');
    await renderWithTeaSelected();
    renderSpy.mockClear();

    await pressCheckbox(/^Rye/);

    expect(renderSpy.mock.calls.map(([props]) => props.entry.id)).toEqual([
      'rye',
    ]);
  });

  test('Select all takes every match, including rows that are not loaded', async () => {
    await renderActivity({
      entries: [...buildEntries(119), { id: 'newest' }, { type: 'out' }],
    });
    await selectOption('Money in');
    await screen.findByText('120 entries');
    await longPressRow('newest');

    await pressButton('Select all');

    expect(
      await screen.findByRole('button', { name: 'Delete (120)' }),
    ).toBeVisible();
  });
});

describe('the selection ends', () => {
  test.each([
    ['on Cancel', () => pressButton('Cancel selection')],
    ["on Android's back button", app => app.pressBackButton()],
    ['when its last row is unchecked', () => pressCheckbox(/^Tea/)],
    ['when the filter changes', () => selectOption('Money in')],
  ])('%s', async (_, performAction) => {
    const app = await renderWithTeaSelected();

    await performAction(app);

    expect(screen.queryAllByRole('checkbox')).toHaveLength(0);
    expect(screen.getByRole('tab', { name: 'Activity' })).toBeSelected();
  });
});

test('a row keeps an accessibility state after the selection ends', async () => {
  await renderWithTeaSelected();

  await pressButton('Cancel selection');

  expect(screen.getByRole('button', { name: /^Tea/ })).toHaveProp(
    'aria-disabled',
    false,
  );
});

describe('deleting', () => {
  test('removes the selected rows after the confirmation', async () => {
    await renderWithTeaSelected();
    await pressCheckbox(/^Rye/);

    await deleteSelection();

    await screen.findByText('2 entries deleted');
    await expectRowTitles(['Jam']);
  });

  test('the confirmation says that a receipt is deleted too', async () => {
    await renderActivity({
      entries: ENTRIES,
      seed: database => createIssuedReceipt(database, { entryId: 'tea' }),
    });
    await longPressRow('tea');

    await pressButton('Delete (1)');

    expect(await screen.findByText(/^Its receipt is deleted/)).toBeVisible();
  });

  test('a declined confirmation keeps the selection', async () => {
    await renderWithTeaSelected();

    await pressButton('Delete (1)');
    await pressButton('Cancel');

    expect(screen.getByRole('checkbox', { name: /^Tea/ })).toBeChecked();
  });

  test('Undo restores only the last deletion', async () => {
    await renderWithTeaSelected();
    await deleteSelection();
    await screen.findByRole('heading', { name: 'Activity' });
    await longPressRow('jam');
    await pressCheckbox(/^Rye/);
    await deleteSelection();
    await screen.findByText('2 entries deleted');

    await pressButton('Undo');

    await expectRowTitles(['Jam', 'Rye']);
  });

  test('a failed write is reported and keeps the selection', async () => {
    const app = await renderWithTeaSelected();
    app.setSwitches({ databaseWrite: 'fail' });

    await deleteSelection();

    await screen.findByText("Couldn't delete. Nothing has been changed.");
    expect(screen.getByRole('checkbox', { name: /^Tea/ })).toBeChecked();
  });

  test('a failed refresh replaces the outdated rows with an error', async () => {
    const app = await renderWithTeaSelected();
    app.setSwitches({ databaseAggregate: 'fail' });

    await deleteSelection();

    await screen.findByText("Couldn't load your entries");
    expect(getRowTitles()).toEqual([]);
  });
});

describe('the Undo timeout', () => {
  afterEach(() => jest.useRealTimers());

  async function deleteAndAdvanceTime(elapsedMs) {
    await renderWithTeaSelected();
    jest.useFakeTimers();
    await deleteSelection();
    await screen.findByText('1 entry deleted');
    await act(() => jest.advanceTimersByTimeAsync(elapsedMs));
  }

  test('has not expired after 4.5 seconds', async () => {
    await deleteAndAdvanceTime(4500);

    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  test('has expired after 5 seconds', async () => {
    await deleteAndAdvanceTime(5000);

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});
