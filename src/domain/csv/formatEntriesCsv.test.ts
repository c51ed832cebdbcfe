import { buildEntry } from '../../../dev/sampleData/factories';
import { formatCsvHeader, formatCsvRecords } from './formatEntriesCsv';

const FORMAT = { decimalSeparator: '.', fractionDigitCount: 2 };

function formatEntry(overrides, format = FORMAT) {
  return formatCsvRecords([{ ...buildEntry(overrides), id: 'id' }], format);
}

test('starts the header with a BOM', () => {
  expect(formatCsvHeader(FORMAT)).toBe(
    '\ufeffDate,Type,Title,Amount,Note,Salejot ID\r\n',
  );
});

test('keeps delimiters, quotes and line breaks in one record', () => {
  expect(formatEntry({ title: 'Flour, sugar', note: '"Käse"\n2 kg' })).toBe(
    '2027-03-24,Money in,"Flour, sugar",10.00,"""Käse""\n2 kg",id\r\n',
  );
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', "'=1", '=1\n+1'])(
  'escapes the formula text %j',
  text => {
    expect(formatEntry({ title: text, note: text })).toContain(
      `,"'${text}",10.00,"'${text}",`,
    );
  },
);

test('writes money out as an unescaped negative number', () => {
  expect(formatEntry({ type: 'out' })).toBe(
    '2027-03-24,Money out,"Bread",-10.00,,id\r\n',
  );
});

test('uses semicolons with a decimal comma', () => {
  expect(formatEntry({}, { ...FORMAT, decimalSeparator: ',' })).toBe(
    '2027-03-24;Money in;"Bread";10,00;;id\r\n',
  );
});
