import { parseEntriesCsv } from './parseEntriesCsv';

const BALANCE_HEADER = 'Title;Debit;Credit;Balance';

function parseColumns(header, rows) {
  const lines = [`Date;${header}`, ...rows.map(row => `2027-03-24;${row}`)];
  return parseEntriesCsv(lines.join('\n'), { fractionDigitCount: 2 });
}

test.each([
  ['Title;Qty;Price', 'Tea;5;6'],
  ['Title;Amount;Total', 'Tea;5;6'],
  ['Title;Amount;Cost', 'Tea;5;6'],
  ['Title;Amount (cents)', 'Tea;5'],
  ['Sales;Card sales;Costs', '5;6;7'],
  ['Sales;Bought', '5;6'],
  ['Reason;Sales;Costs', 'Tea;5;6'],
  ['Title;Sales;;Date;Title;Costs', 'Tea;5;;2027-03-01;Rent;6'],
])('asks for the mapping of the columns %s', (header, row) => {
  expect(parseColumns(header, [row]).error).toEqual({
    code: 'ambiguousColumns',
  });
});

test.each([
  ['Day;Sales;Costs;Profit', 'Wed;7;5;2'],
  ['Title;Amount;Sales tax', 'Tea;-5;1'],
])('needs no mapping for the columns %s', (header, row) => {
  expect(parseColumns(header, [row]).rowErrors).toEqual([]);
});

test('prefers a title column that has values', () => {
  const { entries } = parseColumns('Description;Category;Amount', [';Rent;-5']);
  expect(entries).toMatchObject([{ title: 'Rent' }]);
});

test('asks for the mapping if debits increase the balance', () => {
  const { error } = parseColumns(BALANCE_HEADER, ['Tea;5;;105', 'Rent;;60;45']);
  expect(error).toEqual({ code: 'ambiguousColumns' });
});

test.each([
  ['oldest', ['Tea;;5;105', 'Rent;60;;45']],
  ['newest', ['Tea;;5;45', 'Rent;60;;40']],
])(
  'reads a debit as money out on a statement with the %s row first',
  (_order, rows) => {
    expect(parseColumns(BALANCE_HEADER, rows).entries).toMatchObject([
      { type: 'in' },
      { type: 'out' },
    ]);
  },
);
