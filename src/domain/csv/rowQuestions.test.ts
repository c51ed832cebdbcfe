import { parseEntriesCsv } from './parseEntriesCsv';

const LONG_TITLE = 'x'.repeat(61);

function parseRows(rows, answers) {
  const lines = ['Date,Title,Amount,Note', '2027-03-24,Flour,-5', ...rows];
  return parseEntriesCsv(lines.join('\n'), {
    fractionDigitCount: 2,
    ...answers,
  });
}

test.each([
  ['emptyDate', ',Tea,5'],
  ['totalTitle', '2027-03-25,Total,-60'],
  ['longTitle', `2027-03-25,${LONG_TITLE},5`],
])('lists %s with the default answer skip', (subject, row) => {
  expect(parseRows([row]).rowQuestions).toMatchObject([
    { subject, lineNumber: 3, answer: 'skip' },
  ]);
});

describe('emptyDate', () => {
  const answers = { emptyDate: 'import' };

  test('copies the nearest date above', () => {
    const { entries } = parseRows(['2027-03-25', ',Tea,5', ',Jam,6'], answers);
    expect(entries.map(entry => entry.date)).toEqual([
      '2027-03-24',
      '2027-03-25',
      '2027-03-25',
    ]);
  });

  test('copies no date from above an invalid one', () => {
    const { rowErrors } = parseRows(['2027-03-32,Tea,5', ',Jam,6'], answers);
    expect(rowErrors.map(row => row.lineNumber)).toEqual([3, 4]);
  });

  test('copies no date to a row without a title', () => {
    expect(parseRows([',,-5'], answers).rowErrors).toMatchObject([
      { reason: 'date.required' },
    ]);
  });
});

test('totalTitle imports a dated row titled Total', () => {
  const { entries } = parseRows(['2027-03-25,Total,60'], {
    totalTitle: 'import',
  });
  expect(entries[1]).toMatchObject({ title: 'Total', amountMinor: 6000 });
});

test('longTitle shortens the title and prepends the original to the note', () => {
  const { entries } = parseRows([`2027-03-25,${LONG_TITLE},5,Paid`], {
    longTitle: 'import',
  });
  expect(entries[1]).toMatchObject({
    title: `${'x'.repeat(59)}…`,
    note: `${LONG_TITLE}\nPaid`,
  });
});
