import { screen, waitFor } from '@testing-library/react-native';
import {
  expectSetup,
  finishSetup,
  SECOND_LOGIN,
  signOut,
  signUp,
} from '../../../dev/testing/accountSteps';
import { saveForm } from '../../../dev/testing/entryForm';
import {
  expectNoPendingNotifications,
  expectPendingNotification,
  listPendingIds,
  renderAppWithReminders,
  SUMMARY_SWITCH,
} from '../../../dev/testing/reminderSteps';
import {
  expectSwitch,
  returnFromBackground,
} from '../../../dev/testing/userActions';

async function renderSyncedApp(options = {}) {
  const app = await renderAppWithReminders(options);
  await expectPendingNotification(app, { id: 'summary-2027-03-21' });
  return app;
}

async function saveSale(app) {
  app.navigate('AddEntry', { type: 'in', title: 'Rye', amountMinor: 450 });
  await saveForm();
}

test('a saved entry updates the summary', async () => {
  const app = await renderSyncedApp();

  await saveSale(app);

  await expectPendingNotification(app, {
    title: 'You made $4.50 profit last week',
  });
});

test("a saved entry cancels only today's nudge", async () => {
  const app = await renderSyncedApp();
  await expectPendingNotification(app, { id: 'nudge-2027-03-24' });

  await saveSale(app);

  await waitFor(() =>
    expect(listPendingIds(app)).not.toContain('nudge-2027-03-24'),
  );
  expect(listPendingIds(app)).toContain('nudge-2027-03-25');
});

test('a save does not wait for the notification scheduler', async () => {
  const app = await renderSyncedApp();
  app.setSwitches({ notificationScheduling: 'hang' });

  await saveSale(app);

  expect(screen.getByRole('button', { name: /^Profit, \$4.50/ })).toBeVisible();
});

test('a return to the foreground extends the schedule', async () => {
  const app = await renderSyncedApp();

  returnFromBackground(app, { now: '2027-06-01T08:00' });

  await expectPendingNotification(app, { id: 'nudge-2027-06-01' });
});

test('a sync that outlasts the session schedules nothing', async () => {
  const app = await renderSyncedApp();
  const { statementLog } = app.services.database;
  returnFromBackground(app, { databaseAggregate: 'hang' });
  await waitFor(() => expect(statementLog.at(-1).sql).toContain('sum('));
  await signOut(app);

  app.setSwitches({ databaseAggregate: 'succeed' });
  // The next journal opens only after the sync's database has closed.
  await signUp(SECOND_LOGIN);
  await expectSetup();

  expect(listPendingIds(app)).toEqual([]);
});

test("a second account gets none of the first account's reminders", async () => {
  const app = await renderSyncedApp({ entries: [{}] });
  await signOut(app);
  await expectNoPendingNotifications(app);

  await signUp(SECOND_LOGIN);
  await finishSetup();
  app.navigate('Tabs', { screen: 'Settings' });

  await expectSwitch(SUMMARY_SWITCH, false);
  expect(listPendingIds(app)).toEqual([]);
});
