import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { buildEntry, TEST_NOW } from '../../../dev/sampleData/factories';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/userActions';
import { createEntry } from '../../db/entries/entries';

const SALE_AND_COST = [
  { type: 'in', title: 'Cake', amountMinor: 10_000 },
  { type: 'out', title: 'Flour', amountMinor: 3050 },
] as const;

function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

describe('totals', () => {
  it('shows money in, money out and their difference', async () => {
    await renderApp({ entries: SALE_AND_COST });

    expect(await findButton('Money in, $100.00')).toBeOnTheScreen();
    expect(await findButton('Money out, $30.50')).toBeOnTheScreen();
    expect(await findButton('Profit, $69.50')).toBeOnTheScreen();
  });

  it('shows 0.30 minus 0.10 and 0.20 as an unsigned zero profit', async () => {
    await renderApp({
      entries: [
        { amountMinor: 30 },
        { type: 'out', amountMinor: 10 },
        { type: 'out', amountMinor: 20 },
      ],
    });

    expect(await findButton('Profit, $0.00')).toBeOnTheScreen();
  });

  it('labels a negative profit as a loss', async () => {
    await renderApp({ entries: [{ type: 'out', amountMinor: 500 }] });

    expect(await findButton('Loss, −$5.00')).toBeOnTheScreen();
  });

  it('shows no amount while the aggregate runs', async () => {
    await renderApp({ switches: { databaseAggregate: 'hang' } });

    expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
    expect(screen.queryByText(/\$/)).toBeNull();
  });

  it('recomputes on pull to refresh', async () => {
    const app = await renderApp();
    await findButton('Profit, $0.00');
    await createEntry(app.database, buildEntry(), new Date(TEST_NOW));

    await act(screen.UNSAFE_getByType(RefreshControl).props.onRefresh);

    expect(await findButton('Profit, $10.00')).toBeOnTheScreen();
  });
});

describe('comparison', () => {
  const entries = [
    { date: '2027-02-24', amountMinor: 5000 },
    { date: '2027-02-25', amountMinor: 90_000 },
    ...SALE_AND_COST,
  ];

  it('compares with the same elapsed days of last month', async () => {
    await renderApp({ entries });

    expect(
      await screen.findByText('$19.50 more than this time last month'),
    ).toBeOnTheScreen();
  });

  it('shows a change badge on a positive base', async () => {
    await renderApp({ entries });

    expect(await findButton('Money in, $100.00, up 100%')).toHaveTextContent(
      /\+100%/,
    );
  });

  it('shows no change badge on a base of zero', async () => {
    await renderApp({ entries });

    expect(await findButton('Money out, $30.50')).not.toHaveTextContent(/%/);
  });
});

describe('comparison of a period with a future cost', () => {
  const entries = [
    { date: '2027-02-01', amountMinor: 5000 },
    { date: '2027-02-01', amountMinor: 4000, type: 'out' },
    ...SALE_AND_COST,
    { date: '2027-03-31', amountMinor: 50_000, type: 'out' },
  ];

  it('limits the caption of a loss to the elapsed days', async () => {
    await renderApp({ entries });

    await findButton('Loss, −$430.50');

    expect(
      screen.getByText('So far, $59.50 better than this time last month'),
    ).toBeOnTheScreen();
  });

  it('shows no change badge on the total that includes it', async () => {
    await renderApp({ entries });

    expect(await findButton(/^Money out, \$530.50/)).not.toHaveTextContent(/%/);
  });
});

describe('empty states', () => {
  it('shows the first-entry prompt in an empty journal', async () => {
    await renderApp();

    expect(
      await screen.findByText('Log your first sale or cost'),
    ).toBeOnTheScreen();
  });

  it('distinguishes an empty period from an empty journal', async () => {
    await renderApp({ entries: [{ date: '2026-05-01' }] });

    expect(
      await screen.findByText('Nothing logged in this period'),
    ).toBeOnTheScreen();
  });

  it('opens Add entry on money out from Add a cost', async () => {
    await renderApp();

    await pressButton('Add a cost');

    expect(
      await screen.findByRole('radio', { name: 'Money out' }),
    ).toBeChecked();
  });
});

describe('navigation', () => {
  it('opens Activity filtered to the type and period of a card', async () => {
    await renderApp({
      entries: [...SALE_AND_COST, { type: 'out', date: '2027-02-01' }],
    });

    await pressButton(/^Money out, \$30.50/);

    expect(await screen.findByText('1 entry')).toBeOnTheScreen();
  });

  it('opens Activity with every spelling of a group', async () => {
    const titles = ['Rice', 'rice ', 'RICE', 'Rice cakes'];
    await renderApp({ entries: titles.map(title => ({ title })) });

    await pressButton('RICE, $30.00, 75%');

    expect(await screen.findByText('3 entries')).toBeOnTheScreen();
  });

  it('logs a repeat sale with a Log again chip and Save', async () => {
    await renderApp({ entries: SALE_AND_COST });

    await pressButton('Log again, +$100.00, Cake');
    await pressButton('Save');

    expect(
      await screen.findByLabelText('Cake, $200.00, 100%', {
        includeHiddenElements: true,
      }),
    ).toBeOnTheScreen();
  });
});
