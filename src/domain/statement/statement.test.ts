import { findStatementRefusal, MAX_STATEMENT_ENTRY_COUNT } from './statement';

test.each([
  ['2027-03-24', '2027-03-24', null],
  ['2028-01-01', '2028-12-31', null],
  ['2028-01-01', '2029-01-01', 'rangeTooLong'],
  ['2027-03-24', '2027-03-23', 'rangeReversed'],
])('the refusal for %s to %s is %s', (start, end, expectedRefusal) => {
  expect(findStatementRefusal({ start, end }, 0)).toBe(expectedRefusal);
});

test.each([
  [MAX_STATEMENT_ENTRY_COUNT, null],
  [MAX_STATEMENT_ENTRY_COUNT + 1, 'tooManyEntries'],
])('the refusal for %i entries is %s', (entryCount, expectedRefusal) => {
  const range = { start: '2027-03-01', end: '2027-03-31' };

  expect(findStatementRefusal(range, entryCount)).toBe(expectedRefusal);
});
