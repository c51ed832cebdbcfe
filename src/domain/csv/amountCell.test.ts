import { isAmountEmpty, parseAmountCell, splitAmountCell } from './amountCell';

function parseCell(cell) {
  const amount = splitAmountCell(cell);
  return {
    isNegative: amount.isNegative,
    ...parseAmountCell(amount, {
      decimalSeparator: '.',
      fractionDigitCount: 2,
    }),
  };
}

test.each([
  '1234',
  '+1234',
  '1234+',
  '1.234,00 TL',
  '1 234 руб.',
  '$1,234.00',
  '1.234,00 €',
  '1\u00a0234',
  "CHF 1'234.–",
  'Rs. 1,234/-',
  '1234.0000',
  '1234.0000000000002',
  '1233.9999999999998',
  '１２３４',
])('reads %s as a positive amount', cell => {
  expect(parseCell(cell)).toEqual({ isNegative: false, amountMinor: 123400 });
});

test.each([
  '-12.50',
  '−12.50',
  '12.50-',
  '(12.50)',
  '($12.50)',
  '$ (12.50)',
  '-$12.50',
  '$-12.50',
  '-12,50 EUR',
])('reads %s as a negative amount', cell => {
  expect(parseCell(cell)).toEqual({ isNegative: true, amountMinor: 1250 });
});

test.each([
  '12 50',
  "12'50",
  '5-10',
  '--5',
  '5k',
  '10%',
  'about 5',
  '1.23E+03',
  '50 DR',
  '=1+1',
])('refuses %s as malformed', cell => {
  expect(parseCell(cell).error).toBe('malformed');
});

test.each(['', '0', '0.00', '-', '$ -', '€0,00'])(
  'treats "%s" as empty',
  cell => {
    expect(isAmountEmpty(splitAmountCell(cell))).toBe(true);
  },
);
