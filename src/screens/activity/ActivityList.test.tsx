import { FlashList } from '@shopify/flash-list';
import { act, screen, waitFor } from '@testing-library/react-native';
import { buildEntries } from '../../../dev/sampleData/factories';
import {
  getRowTitles,
  longPressRow,
  renderActivity,
} from '../../../dev/testing/activitySteps';
import { pressButton } from '../../../dev/testing/userActions';

function getListProps() {
  return screen.UNSAFE_getByType(FlashList.type).props;
}

/** Loads pages until the list holds all 2,001 rows. The first row is Tea. */
async function renderWithAllRowsLoaded() {
  const app = await renderActivity({
    entries: [...buildEntries(2000), { id: 'tea', title: 'Tea' }],
  });
  await waitFor(() => {
    act(getListProps().onEndReached);
    expect(getListProps().data.length).toBe(2001);
  });
  app.services.database.statementLog.length = 0;
  return app;
}

async function deleteFirstRow() {
  await longPressRow('tea');
  await pressButton('Delete (1)');
  await pressButton('Delete');
  await screen.findByText('1 entry deleted');
}

function countPageQueries(app) {
  return app.services.database.statementLog.filter(({ sql }) =>
    sql.includes('"sequenceNumber" desc'),
  ).length;
}

test('a refresh re-reads 2,001 loaded rows in six page queries', async () => {
  const app = await renderWithAllRowsLoaded();

  await deleteFirstRow();

  expect(countPageQueries(app)).toBe(6);
});

test('a write on another screen does not wait for a long list', async () => {
  const app = await renderWithAllRowsLoaded();
  await deleteFirstRow();
  app.navigate('Tabs', { screen: 'Home' });
  app.services.database.statementLog.length = 0;

  await pressButton('Undo');
  await screen.findByRole('button', { name: /^Money in, \$20,010\.00/ });

  expect(countPageQueries(app)).toBe(0);
});

test('a long list shows a write from another screen on return', async () => {
  await renderWithAllRowsLoaded();
  await pressButton(/^Tea, /);

  await pressButton('Delete');
  await screen.findByText('Delete this entry?');
  await pressButton('Delete');

  await waitFor(() => expect(getRowTitles()[0]).toBe('Bread'));
});
