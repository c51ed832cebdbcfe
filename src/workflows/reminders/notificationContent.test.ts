import { createMoneyFormatter } from '../../domain/moneyFormat';
import { createReminderNotifications } from './notificationContent';

function buildSummaryNotification(totals, areFiguresHidden = false) {
  const summary = {
    range: { start: '2027-03-15', end: '2027-03-21' },
    totals: { inMinor: 0n, outMinor: 0n, entryCount: 2, ...totals },
    fireAt: new Date('2027-03-22T09:00'),
  };
  const [notification] = createReminderNotifications(
    { nudges: [], summaries: [summary] },
    {
      formatMoney: createMoneyFormatter('en-US', 'USD'),
      formatShortRange: () => 'Mar 15–21',
      areFiguresHidden,
    },
  );
  return notification;
}

test('a summary states the profit, money in and money out', () => {
  const totals = { inMinor: 10_000n, outMinor: 3050n };
  expect(buildSummaryNotification(totals)).toMatchObject({
    title: 'You made $69.50 profit last week',
    body: 'Mar 15–21: $100.00 in, $30.50 out.',
  });
});

test('a negative profit is called a loss', () => {
  expect(buildSummaryNotification({ outMinor: 500n }).title).toBe(
    'You made a loss of $5.00 last week',
  );
});

test('a profit of zero is not called a loss', () => {
  expect(buildSummaryNotification({ inMinor: 30n, outMinor: 30n }).title).toBe(
    'You made $0.00 profit last week',
  );
});

test('a week without entries states no profit', () => {
  expect(buildSummaryNotification({ entryCount: 0 }).title).toBe(
    'Nothing logged last week',
  );
});

test('with hidden figures, the content does not depend on the totals', () => {
  expect(buildSummaryNotification({ outMinor: 500n }, true)).toEqual(
    buildSummaryNotification({ entryCount: 0 }, true),
  );
});
