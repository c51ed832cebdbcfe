import { assignColumn } from './columnMapping';

test('assigning a column clears its previous role', () => {
  expect(assignColumn({ date: 0, note: 1 }, 'title', 1)).toEqual({
    date: 0,
    title: 1,
  });
});

test('assigning moneyIn clears amount and type', () => {
  expect(assignColumn({ amount: 0, type: 1 }, 'moneyIn', 2)).toEqual({
    moneyIn: 2,
  });
});

test('clearing a role keeps the roles that conflict with it', () => {
  expect(assignColumn({ amount: 0 }, 'moneyIn', undefined)).toEqual({
    amount: 0,
  });
});
