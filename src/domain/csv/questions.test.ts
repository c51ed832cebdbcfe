import { parseEntriesCsv } from './parseEntriesCsv';

function parseLines(lines, options = {}) {
  return parseEntriesCsv(lines.join('\n'), {
    fractionDigitCount: 2,
    ...options,
  });
}

function parseDates(dates, options) {
  return parseLines(
    ['Date;Title;Amount', ...dates.map(date => `${date};Tea;-5`)],
    options,
  );
}

function parseColumns(header, rows, options) {
  return parseLines(
    [`Date;Title;${header}`, ...rows.map(row => `2027-03-24;Tea;${row}`)],
    options,
  );
}

function listValues({ entries }, property) {
  return entries.map(entry => entry[property]);
}

describe('date order', () => {
  test('asks if every date is valid in both orders', () => {
    expect(parseDates(['03/04/2027', '05/04/2027']).error).toEqual({
      code: 'ambiguousDateOrder',
      lineNumber: 2,
      value: '03/04/2027',
    });
  });

  test.each([
    ['dayFirst', '2027-04-03'],
    ['monthFirst', '2027-03-04'],
  ])('applies the answer %s', (dateOrder, date) => {
    expect(
      listValues(parseDates(['03/04/2027'], { dateOrder }), 'date'),
    ).toEqual([date]);
  });

  test('takes the order that a later row proves', () => {
    expect(
      listValues(parseDates(['03/04/2027', '03/24/2027']), 'date'),
    ).toEqual(['2027-03-04', '2027-03-24']);
  });

  test('asks if a two-digit year may come first', () => {
    const { error } = parseDates(['27-03-24', '27-03-25']);
    expect(error.code).toBe('ambiguousDateOrder');
  });

  test('applies the answer yearFirst', () => {
    const result = parseDates(['27-03-24'], { dateOrder: 'yearFirst' });
    expect(listValues(result, 'date')).toEqual(['2027-03-24']);
  });

  test('takes the last two digits for the year if they vary less', () => {
    const result = parseDates(['24-03-27', '25-03-27']);
    expect(listValues(result, 'date')).toEqual(['2027-03-24', '2027-03-25']);
  });

  test('asks if rows prove both orders', () => {
    const { error } = parseDates(['24/03/2027', '03/24/2027', '03/04/2027']);
    expect(error.code).toBe('ambiguousDateOrder');
  });
});

describe('decimal separator', () => {
  test('asks if no amount proves it', () => {
    expect(parseColumns('Sales', ['20', '1,250']).error).toEqual({
      code: 'ambiguousDecimalSeparator',
      lineNumber: 3,
      value: '1,250',
    });
  });

  test.each([
    ['.', 125000],
    [',', 125],
  ])('applies the answer "%s"', (decimalSeparator, amountMinor) => {
    const result = parseColumns('Sales', ['1,250'], { decimalSeparator });
    expect(listValues(result, 'amountMinor')).toEqual([amountMinor]);
  });

  test('takes the separator that a later row proves', () => {
    const result = parseColumns('Sales', ['1.250', '3,50']);
    expect(listValues(result, 'amountMinor')).toEqual([125000, 350]);
  });

  test('asks if one character may serve as both separators', () => {
    const { error } = parseColumns('Sales', ['3.50', '1.500']);
    expect(error.code).toBe('ambiguousDecimalSeparator');
  });

  test('reads three digits as a group in a currency without decimals', () => {
    const result = parseColumns('Sales', ['1.500'], { fractionDigitCount: 0 });
    expect(listValues(result, 'amountMinor')).toEqual([150000]);
  });
});

describe('direction', () => {
  test.each([
    ['unsigned', 'Amount', ['5', '6']],
    ['label:transfer', 'Type;Amount', ['Sale;5', 'Transfer;6']],
    ['label:debit', 'Type;Amount', ['Debit;5', 'Cash;6']],
    ['label:rent', 'Type;Amount', ['Sale;5', 'Refund;-1', 'Rent;6']],
    ['negativeIn', 'Type;Amount', ['Sale;5', 'Sale;-6']],
    ['negativeOut', 'In;Out', [';5', ';-6']],
  ])('asks about %s', (subject, header, rows) => {
    expect(parseColumns(header, rows).error).toMatchObject({
      code: 'ambiguousDirection',
      subject,
    });
  });

  test.each([
    [{ unsigned: 'out' }, 'Amount', ['5', '6'], ['out', 'out']],
    [{ signed: 'out' }, 'Amount', ['5', '-6'], ['out', 'in']],
    [{ negativeOut: 'in' }, 'In;Out', [';5', ';-6'], ['out', 'in']],
    [{ 'label:tip': 'in' }, 'Type;Amount', ['Cost;5', 'TIP;6'], ['out', 'in']],
    [
      { 'label:loan': 'skip' },
      'Type;Amount',
      ['Sale;5', 'Loan;6', 'Loan;-6'],
      ['in'],
    ],
  ])('applies the answer %j', (directions, header, rows, types) => {
    expect(
      listValues(parseColumns(header, rows, { directions }), 'type'),
    ).toEqual(types);
  });

  test.each([
    ['a minus on every cost', 'In;Out', ['5;', ';-6']],
    ['signs beside unknown labels', 'Type;Amount', ['FPI;5', 'POS;-6']],
    ['credit and debit labels', 'Type;Amount', ['Credit;5', 'Debit;6']],
  ])('needs no answer for %s', (_name, header, rows) => {
    expect(listValues(parseColumns(header, rows), 'type')).toEqual([
      'in',
      'out',
    ]);
  });

  test.each(['Total,,-5', '2027-03-31,Total,-5'])(
    'takes no sign convention from the row %s',
    totalRow => {
      const { error } = parseLines([
        'Date,Title,Amount',
        '2027-03-24,Tea,5',
        totalRow,
      ]);
      expect(error.subject).toBe('unsigned');
    },
  );

  test('refuses a row whose type cell is empty', () => {
    const { rowErrors } = parseColumns('Type;Amount', ['Cost;5', ';6']);
    expect(rowErrors).toMatchObject([{ lineNumber: 3, reason: 'unknownType' }]);
  });
});
