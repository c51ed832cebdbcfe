import { parseNextReceiptNumber } from './nextReceiptNumber';

test.each([
  ['13', 13],
  [' 20 ', 20],
  ['R-0020', 20],
  ['٢٠', 20],
  ['999999', 999_999],
])('reads %j as %d', (text, receiptNumber) => {
  expect(parseNextReceiptNumber(text, 13)).toEqual({ receiptNumber });
});

test.each([
  ['', 'malformed'],
  ['13.5', 'malformed'],
  ['-14', 'malformed'],
  ['1e3', 'malformed'],
  ['12', 'tooLow'],
  ['1000000', 'tooHigh'],
])('refuses %j as %s', (text, error) => {
  expect(parseNextReceiptNumber(text, 13)).toEqual({ error });
});

test('accepts a minimum that exceeds the typing limit', () => {
  expect(parseNextReceiptNumber('1000001', 1_000_001)).toEqual({
    receiptNumber: 1_000_001,
  });
});
