import { parseEntriesCsv } from './parseEntriesCsv';

const HEADER = 'Date,Title,Amount';
const FLOUR_ROW = '2027-03-24,Flour,-1234.50';
const CAKE_ROW = '2027-03-05,"Cake, large",45';
const SHEET = [HEADER, FLOUR_ROW, CAKE_ROW].join('\n');

const FLOUR = {
  date: '2027-03-24',
  type: 'out',
  title: 'Flour',
  amountMinor: 123450,
  note: null,
};
const CAKE = {
  date: '2027-03-05',
  type: 'in',
  title: 'Cake, large',
  amountMinor: 4500,
  note: null,
};

function parseText(text, options = {}) {
  return parseEntriesCsv(text, { fractionDigitCount: 2, ...options });
}

describe('layouts', () => {
  test.each([
    ['a signed amount', SHEET],
    ['a BOM', `\ufeff${SHEET}`],
    ['CRLF line breaks', SHEET.replaceAll('\n', '\r\n')],
    ['CR line breaks', SHEET.replaceAll('\n', '\r')],
    ['mixed line breaks', SHEET.replace('\n', '\r\n')],
    ['blank records', `${HEADER}\n\n${FLOUR_ROW}\n  \n${CAKE_ROW}\n,,\n`],
    ['a title row', `Sales, costs and profit\n\n${SHEET}`],
    ['export details', `Date,2027-04-01\nAccount,Till\n${SHEET}`],
    ['a sep= line', `sep=,\n${SHEET}`],
    ['a repeated header', `${HEADER}\n${FLOUR_ROW}\n${HEADER}\n${CAKE_ROW}`],
    ['a totals row', `${SHEET}\nTotal,,-1189.50`],
    ['a section heading', `${HEADER}\n${FLOUR_ROW}\nSales 2027\n${CAKE_ROW}`],
    ['upper-case names', SHEET.replace(HEADER, 'DATE ,TITLE ,AMOUNT ')],
    ['hints in names', SHEET.replace(HEADER, 'Date (y-m-d),Item,Amount (EUR)')],
    ['trailing delimiters', `${HEADER}\n${FLOUR_ROW},\n${CAKE_ROW},`],
    ['padded delimiters', SHEET.replace(/,(?! )/g, ', ')],
    ['semicolons', SHEET.replace(/,(?! )/g, ';')],
    ['tabs', SHEET.replace(/,(?! )/g, '\t')],
    ['pipes', SHEET.replace(/,(?! )/g, '|')],
    [
      'a type column',
      'Amount,Item,Type,Date\n1234.50,Flour,EXPENSE,2027-03-24\n45,"Cake, large",Sale,2027-03-05',
    ],
    [
      'Cr and Dr suffixes',
      `${HEADER}\n2027-03-24,Flour,1234.50 Dr\n2027-03-05,"Cake, large",45(CR)`,
    ],
    [
      'in and out columns',
      'Date,Details,In,Out,Balance\n2027-03-24,Flour,0.00,1234.50,9\n2027-03-05,"Cake, large",45,-,54',
    ],
  ])('reads a sheet with %s', (_name, text) => {
    expect(parseText(text)).toMatchObject({
      entries: [FLOUR, CAKE],
      rowErrors: [],
    });
  });

  test('reads a German sheet under a title row, with empty rows', () => {
    const text =
      'Kassenbuch März;;\n;;\nDatum;Titel;Betrag\n\n24.03.2027;Mehl;-1.234,50\n;;\n';
    expect(parseText(text).entries).toEqual([{ ...FLOUR, title: 'Mehl' }]);
  });

  test('keeps identical rows as separate entries', () => {
    expect(parseText(`${SHEET}\n${CAKE_ROW}`).entries).toEqual([
      FLOUR,
      CAKE,
      CAKE,
    ]);
  });

  test('yields two entries, titled by column, from a row of daily figures', () => {
    expect(
      parseText('Date,Sales,Expenses\n2027-03-24,90,30').entries,
    ).toMatchObject([
      { type: 'in', title: 'Sales', amountMinor: 9000 },
      { type: 'out', title: 'Expenses', amountMinor: 3000 },
    ]);
  });

  test('reads the first record of a sheet without a header', () => {
    const columnMapping = { date: 0, title: 1, amount: 2 };
    expect(
      parseText(`${FLOUR_ROW}\n${CAKE_ROW}`, { columnMapping }).entries,
    ).toEqual([FLOUR, CAKE]);
  });

  test.each(['Jakso,2027-03-01\nPäivä,Selite,Määrä', 'Cash book,March'])(
    'finds a table without known column names below %j',
    preamble => {
      const columnMapping = { date: 0, title: 1, amount: 2 };
      expect(
        parseText(`${preamble}\n${FLOUR_ROW}`, { columnMapping }),
      ).toMatchObject({ entries: [FLOUR], rowErrors: [] });
    },
  );

  test('composes decomposed accents', () => {
    const { entries } = parseText(`${HEADER}\n2027-03-24,Cafe\u0301,-5`);
    expect(entries[0].title).toBe('Caf\u00e9');
  });

  test('imports a title that only contains a total word', () => {
    const { entries } = parseText(
      `${HEADER}\n2027-03-24,Total fuel station,-5`,
    );
    expect(entries).toHaveLength(1);
  });

  test('lists the currencies of the amounts and of a currency column', () => {
    const text = `${HEADER},Currency\n2027-03-24,Tea,-€5,\n2027-03-24,Tea,5,GBP`;
    expect(parseText(text).currencyLabels).toEqual(['€', 'GBP']);
  });
});

describe('omitted rows', () => {
  test.each([
    [',Tea,5', 'date.required'],
    ['2027-02-30,Tea,5', 'date.malformed'],
    ['2027-02-30,Total fuel station,5', 'date.malformed'],
    ['2027-03-24;Tea;5', 'date.malformed'],
    ['46470,Tea,5', 'date.serialNumber'],
    ['2027-03-24,,5', 'title.required'],
    [`2027-03-24,${'x'.repeat(61)},5`, 'title.tooLong'],
    ['2027-03-24,Tea,', 'amount.required'],
    ['2027-03-24,Tea,#DIV/0!', 'amount.malformed'],
    ['2027-03-24,Tea,12.345', 'amount.tooManyDecimals'],
    ['2027-03-24,Tea,1000000000', 'amount.tooLarge'],
    ['2027-03-24,Tea,1,234.50', 'extraCells'],
    ['2027-03-31,March total,-1189.50', 'datedTotal'],
    ['2027-03-24,Daily total,-1234.50', 'datedTotal'],
    ['2027-03-31,Total sales,45', 'datedTotal'],
    ['2027-03-01,Saldo anterior,200', 'datedTotal'],
    ['2027-03-01,Balance b/f,200', 'datedTotal'],
  ])('refuses %s as %s and keeps the other rows', (row, reason) => {
    expect(parseText(`${SHEET}\n${row}`)).toMatchObject({
      entries: [FLOUR, CAKE],
      rowErrors: [{ lineNumber: 4, reason }],
    });
  });

  test('refuses an unquoted grouped amount that extends into the note', () => {
    const { rowErrors } = parseText(
      `${HEADER},Note\n2027-03-24,Tea,-1,234.50,`,
    );
    expect(rowErrors).toMatchObject([{ reason: 'extraCells' }]);
  });

  test('refuses the second row with one id', () => {
    const row = `${FLOUR_ROW},1b9d6bcd-bbfd-4b2d-9b5d-ab8dfbbd4bed`;
    const { rowErrors } = parseText(`${HEADER},Salejot ID\n${row}\n${row}`);
    expect(rowErrors).toMatchObject([{ lineNumber: 3, reason: 'duplicateId' }]);
  });

  test('lists headings and totals as skipped', () => {
    expect(parseText(`March\n${SHEET}\n,Total,9`).skippedRows).toEqual([
      { lineNumber: 1, reason: 'heading', text: 'March' },
      { lineNumber: 5, reason: 'total', text: 'Total · 9' },
    ]);
  });
});

describe('refused files', () => {
  test.each([
    ['U+FFFD', `${SHEET}\n2027-03-24,K\ufffdse,5`, { code: 'notUtf8' }],
    ['NUL', [...SHEET].join('\0'), { code: 'notUtf8' }],
    ['no content', '\ufeff\n', { code: 'noRows' }],
    ['only a header', HEADER, { code: 'noRows' }],
    [
      'over 300,000 records',
      HEADER + '\nx'.repeat(300_000),
      { code: 'tooManyRows' },
    ],
    ['prose', 'Dear customer,\nthank you.', { code: 'noTable' }],
    [
      'an unclosed quote',
      `${HEADER}\n2027-03-24,"Tea,5\n${FLOUR_ROW}`,
      { code: 'malformedQuotes', lineNumber: 2 },
    ],
    [
      'a second table',
      `Date,Item,Income\n${CAKE_ROW}\nDate,Item,Expenses\n${CAKE_ROW}`,
      { code: 'secondTable', lineNumber: 3 },
    ],
    [
      'a second table with more columns',
      `Date,Item,Sales\n${CAKE_ROW}\nDate,Item,Costs,Note\n${CAKE_ROW}`,
      { code: 'secondTable', lineNumber: 3 },
    ],
    [
      'unsigned sales and costs sections',
      `Sales\n${HEADER}\n${CAKE_ROW}\nCosts\n${HEADER}\n${CAKE_ROW}`,
      { code: 'secondTable', lineNumber: 4 },
    ],
  ])('refuses a text with %s', (_name, text, error) => {
    expect(parseText(text)).toEqual({ error });
  });
});
