import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../../dev/testing/renderApp';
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
