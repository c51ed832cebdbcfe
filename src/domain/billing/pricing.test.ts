import { calculatePricePerMonth, calculateSavingPercent } from './pricing';

test.each([
  [3999, 'USD', 333],
  [590_000, 'JPY', 49_200],
])(
  'a yearly price of %i in %s is %i a month',
  (yearlyPriceMinor, currency, expectedMinor) => {
    expect(calculatePricePerMonth(yearlyPriceMinor, currency)).toBe(
      expectedMinor,
    );
  },
);

test('the saving rounds down', () => {
  expect(calculateSavingPercent(1000, 6001)).toBe(49);
});

test.each([6000, 7000])(
  'a yearly price of %i has no saving over 500 a month',
  yearlyPriceMinor => {
    expect(calculateSavingPercent(500, yearlyPriceMinor)).toBe(0);
  },
);
