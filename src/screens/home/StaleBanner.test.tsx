import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/userActions';
import { LIGHT_THEME } from '../../styles/themes';

const BANNER_TEXT = "Couldn't update your figures";

/** Stores a profit of 7.00 at 9:41, then relaunches with a failing aggregate. */
async function renderStaleHome(now = '2027-03-24T15:00') {
  const app = await renderApp({
    entries: [{ amountMinor: 1000 }, { type: 'out', amountMinor: 300 }],
  });
  await screen.findByText('$7.00');
  app.setSwitches({ databaseAggregate: 'fail', now });
  await app.relaunch();
  await screen.findByText(BANNER_TEXT);
  return app;
}

it('greys out the stored totals', async () => {
  await renderStaleHome();

  for (const amount of ['$10.00', '$3.00', '$7.00']) {
    expect(screen.getByText(amount)).toHaveStyle({
      color: LIGHT_THEME.colors.textSecondary,
    });
  }
});

it('labels each total with the time of its last update', async () => {
  await renderStaleHome();

  expect(screen.getAllByText('last updated 9:41 AM')).toHaveLength(3);
});

it('includes the date of an update before today', async () => {
  await renderStaleHome('2027-03-26T08:00');

  expect(screen.getAllByText('last updated Mar 24, 9:41 AM')).toHaveLength(3);
});

it('shows no amount without a stored row', async () => {
  await renderApp({ entries: [{}], switches: { databaseAggregate: 'fail' } });

  await screen.findByText(BANNER_TEXT);

  expect(screen.queryByText(/\$/)).toBeNull();
});

it('clears the stale state after a successful Retry', async () => {
  const app = await renderStaleHome();
  app.setSwitches({ databaseAggregate: 'succeed' });

  await pressButton('Retry');

  await screen.findByText('Top sources');
  expect(screen.queryByText(BANNER_TEXT)).toBeNull();
});

it('marks the earlier totals stale when the refresh after a write fails', async () => {
  const app = await renderApp({ entries: [{ amountMinor: 1000 }] });
  await pressButton(/^Log again/);
  app.setSwitches({ databaseAggregate: 'fail' });

  await pressButton('Save');

  expect(
    await screen.findByLabelText('Money in, $10.00, last updated 9:41 AM', {
      includeHiddenElements: true,
    }),
  ).toBeOnTheScreen();
});
