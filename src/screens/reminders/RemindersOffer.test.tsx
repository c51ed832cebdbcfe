import { screen, waitFor } from '@testing-library/react-native';
import { saveForm } from '../../../dev/testing/entryForm';
import {
  expectPendingNotification,
  listPendingIds,
  NUDGE_SWITCH,
  SUMMARY_SWITCH,
} from '../../../dev/testing/reminderSteps';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  expectSwitch,
  fillField,
  pressButton,
  toggleSwitch,
} from '../../../dev/testing/userActions';
import { enableAppLock } from '../../workflows/lock/appLock';

const OFFER_TITLE = 'First entry logged';

function renderAppBeforeOffer(options = {}) {
  return renderApp({
    ...options,
    seed: database =>
      database.updateTable('reminder_settings').set('offer_shown', 0).execute(),
  });
}

async function openOffer() {
  const app = await renderAppBeforeOffer({ entries: [{}] });
  await screen.findByText(OFFER_TITLE);
  return app;
}

function expectOfferClosed() {
  return waitFor(() => expect(screen.queryByText(OFFER_TITLE)).toBeNull());
}

test('opens after the first entry is saved', async () => {
  const app = await renderAppBeforeOffer();
  await screen.findByText('Log your first sale or cost');
  app.navigate('AddEntry', { type: 'in', title: 'Rye', amountMinor: 450 });

  await saveForm();

  expect(await screen.findByText(OFFER_TITLE)).toBeOnTheScreen();
});

test('waits for the tabs if a receipt logs the first entry', async () => {
  const app = await renderAppBeforeOffer();
  app.navigate('ReceiptEditor');
  await screen.findByLabelText('Amount');
  fillField('Amount', '12');
  await pressButton('Preview');
  await screen.findByRole('button', { name: 'Share as PDF' });
  await expectOfferClosed();

  app.pressBackButton();
  app.pressBackButton();

  expect(await screen.findByText(OFFER_TITLE)).toBeOnTheScreen();
});

test('a back press on the lock screen does not decline it', async () => {
  const app = await renderAppBeforeOffer({
    entries: [{}],
    switches: { unlock: 'hang' },
    beforeLaunch: ({ services, user }) => enableAppLock(services, user.id),
  });
  await screen.findByText('Top sources', { includeHiddenElements: true });

  app.pressBackButton();
  app.setSwitches({ unlock: 'succeed' });

  expect(await screen.findByText(OFFER_TITLE)).toBeOnTheScreen();
});

test('declining requests no permission', async () => {
  const { services } = await openOffer();

  await pressButton('Not now');

  await expectOfferClosed();
  expect(await services.notifications.getPermissionStatus()).toBe('undecided');
});

test('a declined offer stays closed after a relaunch', async () => {
  const app = await openOffer();
  await pressButton('Not now');

  await app.relaunch();
  app.navigate('Tabs', { screen: 'Settings' });

  await expectSwitch(SUMMARY_SWITCH, false);
  await expectOfferClosed();
});

test('accepting schedules only the selected reminders', async () => {
  const app = await openOffer();
  await toggleSwitch(NUDGE_SWITCH);

  await pressButton('Turn on reminders');

  await expectPendingNotification(app, { id: 'summary-2027-03-21' });
  expect(listPendingIds(app)).not.toContain('nudge-2027-03-25');
});

test('accepting is disabled while no reminder is selected', async () => {
  await openOffer();

  await toggleSwitch(SUMMARY_SWITCH);
  await toggleSwitch(NUDGE_SWITCH);

  expect(
    screen.getByRole('button', { name: 'Turn on reminders' }),
  ).toBeDisabled();
});

test('a failed save is shown, and the offer can still be declined', async () => {
  const app = await openOffer();
  app.setSwitches({ databaseWrite: 'fail' });

  await pressButton('Turn on reminders');
  await screen.findByText(/Couldn't save/);
  await pressButton('Not now');

  await expectOfferClosed();
});
