import { screen, userEvent } from '@testing-library/react-native';
import { buildEntries } from '../../../dev/sampleData/factories';
import { findPeriodPicker } from '../../../dev/testing/periodSteps';
import {
  renderApp,
  type RenderAppOptions,
} from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/userActions';

/** On 31 March, these entries produce every kind of insight. */
const FULL_MONTH: RenderAppOptions = {
  switches: { now: '2027-03-31T18:00' },
  entries: [
    { date: '2027-02-28', title: 'Cake', amountMinor: 20_000 },
    { date: '2027-02-28', title: 'Flour', amountMinor: 1000, type: 'out' },
    { date: '2027-03-01', title: 'Rent', amountMinor: 7000, type: 'out' },
    { date: '2027-03-02', title: 'Flour', amountMinor: 1500, type: 'out' },
    { date: '2027-03-03', title: 'Flour', amountMinor: 1500, type: 'out' },
    { date: '2027-03-03', title: 'Bread', amountMinor: 4000 },
    { date: '2027-03-06', title: 'Cake', amountMinor: 10_000 },
    { date: '2027-03-13', title: 'Cake', amountMinor: 10_000 },
    { date: '2027-03-20', title: 'Cake', amountMinor: 16_000 },
  ],
};

async function openInsights(options: RenderAppOptions) {
  const app = await renderApp(options);
  await userEvent.press(await screen.findByRole('tab', { name: 'Insights' }));
  return app;
}

describe('sentences', () => {
  it.each([
    ['You made $110.00 more profit than by this time last month.', '7 entries'],
    ['Cake brought in $360.00, 90% of your money in.', '3 entries'],
    ['Rent cost you $70.00, 70% of your money out.', '1 entry'],
    ['Saturday, Mar 20 was your best day, with $160.00 in sales.', '1 entry'],
    ['You kept $75.00 of every $100.00 that came in.', '7 entries'],
    ['Saturdays bring in the most, $90.00 on average.', '4 entries'],
    ['Flour cost you $20.00 more than by this time last month.', '2 entries'],
  ])('links "%s" to %s', async (sentence, entryCountText) => {
    await openInsights(FULL_MONTH);

    await userEvent.press(await screen.findByText(sentence));

    expect(await screen.findByText(entryCountText)).toBeOnTheScreen();
  });

  it('states a negative margin as a loss', async () => {
    await openInsights({ entries: [{}, { type: 'out' }, { type: 'out' }] });

    expect(
      await screen.findByText(
        'You made a loss: $200.00 went out for every $100.00 that came in.',
      ),
    ).toBeOnTheScreen();
  });

  it('omits the sales insights of a period with costs only', async () => {
    await openInsights({ entries: buildEntries(3, () => ({ type: 'out' })) });

    await screen.findByText('Bread cost you $30.00, all of your money out.');

    expect(screen.queryByText(/Top source|Best day|What you keep/)).toBeNull();
  });

  it('renders markup and placeholders in a title as text', async () => {
    const title = 'Tea &amp; <strong>{{amount}}</strong> $t(shared.save)';
    await openInsights({ entries: buildEntries(3, () => ({ title })) });

    expect(
      await screen.findByText(
        `${title} brought in $30.00, all of your money in.`,
      ),
    ).toBeOnTheScreen();
  });

  it('does not round a dominant share up to 100%', async () => {
    await openInsights({
      entries: [{}, {}, { title: 'Tip', amountMinor: 1 }],
    });

    expect(
      await screen.findByText(
        'Bread brought in $20.00, >99% of your money in.',
      ),
    ).toBeOnTheScreen();
  });

  it('does not parse a share of <1% as markup', async () => {
    await openInsights({
      entries: buildEntries(300, index => ({ title: `Order ${index}` })),
    });

    expect(
      await screen.findByText(
        'Order 0 brought in $10.00, <1% of your money in.',
      ),
    ).toBeOnTheScreen();
  });
});

describe('states', () => {
  it('counts the entries that are missing from the minimum of three', async () => {
    await openInsights({ entries: buildEntries(2) });

    expect(
      await screen.findByText(/^Log 1 more sale or cost/),
    ).toBeOnTheScreen();
  });

  it('follows the new-month rule', async () => {
    await openInsights({
      ...FULL_MONTH,
      switches: { now: '2027-04-01T08:00' },
    });

    expect(await findPeriodPicker('This year')).toBeOnTheScreen();
    expect(screen.getByText(/^Nothing logged in April yet/)).toBeOnTheScreen();
  });

  it('recovers from a failed aggregate on Retry', async () => {
    const app = await openInsights({
      entries: buildEntries(3),
      switches: { databaseAggregate: 'fail' },
    });
    await screen.findByText("Couldn't update your insights");
    app.setSwitches({ databaseAggregate: 'succeed' });

    await pressButton('Retry');

    expect(await screen.findByText('Top source')).toBeOnTheScreen();
  });
});
