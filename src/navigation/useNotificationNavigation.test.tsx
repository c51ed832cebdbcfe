import { act, screen } from '@testing-library/react-native';
import { saveForm } from '../../dev/testing/entryForm';
import {
  findPeriodPicker,
  pressPeriodOption,
} from '../../dev/testing/periodSteps';
import { openPreview } from '../../dev/testing/receiptSteps';
import { renderApp } from '../../dev/testing/renderApp';
import { pickDate } from '../../dev/testing/testViews';
import { fillField, pressButton } from '../../dev/testing/userActions';

const NUDGE_TARGET = { screen: 'addEntry' };
const SUMMARY_TARGET = {
  screen: 'insights',
  range: { start: '2027-03-14', end: '2027-03-20' },
};

function pressNotification({ services }, target) {
  act(() => services.notifications.pressNotification(target));
}

async function expectHeading(name) {
  await screen.findByRole('heading', { name });
}

test('a summary opens Insights for its week from a pushed screen', async () => {
  const app = await renderApp();
  app.navigate('About');

  pressNotification(app, SUMMARY_TARGET);

  await expectHeading('Insights');
  expect(
    await screen.findByRole('button', { name: /^Period: Mar 14.*20/ }),
  ).toBeVisible();
});

describe('after a summary has selected its week', () => {
  const SALE = { title: 'Rye', amountMinor: 450 };

  async function openSummary() {
    const app = await renderApp();
    pressNotification(app, SUMMARY_TARGET);
    await screen.findByRole('button', { name: /^Period: Mar 14/ });
    return app;
  }

  it('an entry outside the week restores the default period', async () => {
    const app = await openSummary();
    app.navigate('AddEntry', SALE);

    await saveForm();

    expect(await findPeriodPicker('This month')).toBeVisible();
  });

  it('a new receipt outside the week restores the default period', async () => {
    const app = await openSummary();
    app.navigate('ReceiptEditor');
    fillField('Amount', '5');

    await openPreview();
    await pressButton('Back');
    await pressButton('Back');

    expect(await findPeriodPicker('This month')).toBeVisible();
  });

  it('an entry within the week keeps the week', async () => {
    const app = await openSummary();
    app.navigate('AddEntry', SALE);
    await pressButton('Date: Today');
    await pickDate(SUMMARY_TARGET.range.end);

    await saveForm();

    expect(await findPeriodPicker('Mar 14–20')).toBeVisible();
  });

  it('an entry keeps a period that the owner then picked', async () => {
    const app = await openSummary();
    await pressPeriodOption('Last month');
    app.navigate('AddEntry', SALE);

    await saveForm();

    expect(await findPeriodPicker('Last month')).toBeVisible();
  });
});

test.each([
  ['Add entry', NUDGE_TARGET],
  ['Insights', SUMMARY_TARGET],
])('a press that starts the app opens %s', async (expectedHeading, target) => {
  await renderApp({ beforeLaunch: app => pressNotification(app, target) });

  await expectHeading(expectedHeading);
});

test('a press closes an open sheet', async () => {
  const app = await renderApp();
  await pressButton('Period: This month');

  pressNotification(app, NUDGE_TARGET);

  await expectHeading('Add entry');
  expect(screen.queryByText('Custom range')).toBeNull();
});

describe('while a form has unsaved input', () => {
  async function typeEntryTitle() {
    const app = await renderApp();
    app.navigate('AddEntry', { type: 'out' });
    fillField('Title', 'Flour');
    return app;
  }

  it('a nudge leaves Add entry unchanged', async () => {
    pressNotification(await typeEntryTitle(), NUDGE_TARGET);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Flour');
  });

  it('a summary asks before it closes the form', async () => {
    pressNotification(await typeEntryTitle(), SUMMARY_TARGET);

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Flour');
  });

  it('a summary waits until an account form has closed', async () => {
    const app = await renderApp();
    app.navigate('ChangePassword');
    fillField('New password', 'incomplete');

    pressNotification(app, SUMMARY_TARGET);
    expect(screen.getByDisplayValue('incomplete')).toBeVisible();
    app.pressBackButton();

    await expectHeading('Insights');
  });
});
