import { isFilterActive, toEntryFilter, toFilterValues } from './filterValues';

const CALENDAR = { today: '2027-03-24', weekStartsOn: 1 };

test('a query of white space is not an active filter', () => {
  const filter = toEntryFilter({ searchQuery: '  ' }, CALENDAR);

  expect(isFilterActive(filter)).toBe(false);
});

test("a preset period resolves against the calendar's date", () => {
  const { range } = toEntryFilter({ period: { kind: 'lastMonth' } }, CALENDAR);

  expect(range).toEqual({ start: '2027-02-01', end: '2027-02-28' });
});

test('a range that equals a preset becomes that preset', () => {
  const range = { start: '2027-03-01', end: '2027-03-31' };

  expect(toFilterValues({ range }, CALENDAR).period).toEqual({
    kind: 'thisMonth',
  });
});

test('any other range becomes a custom period', () => {
  const range = { start: '2027-03-01', end: '2027-03-30' };

  expect(toFilterValues({ range }, CALENDAR).period).toEqual({
    kind: 'custom',
    range,
  });
});
