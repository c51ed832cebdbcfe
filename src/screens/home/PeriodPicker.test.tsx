import { screen } from '@testing-library/react-native';
import {
  findPeriodPicker,
  pressPeriodOption,
} from '../../../dev/testing/periodSteps';
import { renderApp } from '../../../dev/testing/renderApp';
import { pickDate } from '../../../dev/testing/testViews';
import {
  pressButton,
  returnFromBackground,
} from '../../../dev/testing/userActions';

const NEW_MONTH_BANNER = /^Nothing logged in \w+ yet/;
const FEBRUARY_SALE = { date: '2027-02-10', amountMinor: 700 };

describe('period selection', () => {
  it('shows the totals of the selected preset', async () => {
    await renderApp({ entries: [FEBRUARY_SALE, {}] });

    await pressPeriodOption('Last month');

    expect(await screen.findByLabelText('Profit, $7.00')).toBeOnTheScreen();
  });

  it('shows the totals of a custom range', async () => {
    await renderApp({ entries: [FEBRUARY_SALE, { amountMinor: 1000 }] });

    await pressPeriodOption('Custom range');
    await pressButton(/^From/);
    await pickDate('2027-02-10');
    await pressButton('Use these dates');

    expect(await screen.findByLabelText('Profit, $17.00')).toBeOnTheScreen();
  });

  it('applies to Insights too', async () => {
    const app = await renderApp();
    await pressPeriodOption('This week');

    app.navigate('Tabs', { screen: 'Insights' });

    await screen.findByText('Insights appear after a few entries.');
    expect(await findPeriodPicker('This week')).toBeOnTheScreen();
  });

  it('resets when the month changes', async () => {
    const app = await renderApp();
    await pressPeriodOption('This week');
    await findPeriodPicker('This week');

    returnFromBackground(app, { now: '2027-04-01T08:00' });

    expect(await findPeriodPicker('This month')).toBeOnTheScreen();
  });
});

describe('new-month rule', () => {
  it('defaults to This year on any day of a month without entries', async () => {
    await renderApp({ entries: [FEBRUARY_SALE] });

    expect(await findPeriodPicker('This year')).toBeOnTheScreen();
    expect(screen.getByText(NEW_MONTH_BANNER)).toBeOnTheScreen();
  });

  it('does not apply to an empty journal', async () => {
    await renderApp();

    await screen.findByText('Log your first sale or cost');

    expect(await findPeriodPicker('This month')).toBeOnTheScreen();
    expect(screen.queryByText(NEW_MONTH_BANNER)).toBeNull();
  });

  it('does not override a selected period', async () => {
    await renderApp({ entries: [FEBRUARY_SALE] });

    await pressPeriodOption('This month');

    await screen.findByText('Nothing logged in this period');
    expect(screen.queryByText(NEW_MONTH_BANNER)).toBeNull();
  });

  it('offers last month in an empty January', async () => {
    await renderApp({
      entries: [{ date: '2026-12-30', amountMinor: 700 }],
      switches: { now: '2027-01-01T08:00' },
    });

    await pressButton('See last month');

    expect(await screen.findByLabelText('Profit, $7.00')).toBeOnTheScreen();
  });

  it('says in an empty January that earlier entries remain', async () => {
    await renderApp({
      entries: [{ date: '2026-12-30' }],
      switches: { now: '2027-01-01T08:00' },
    });

    expect(
      await screen.findByText(/earlier entries are still here/),
    ).toBeVisible();
  });

  it('does not offer last month when the year has entries', async () => {
    await renderApp({ entries: [FEBRUARY_SALE] });

    await screen.findByText(NEW_MONTH_BANNER);

    expect(screen.queryByText('See last month')).toBeNull();
  });
});
