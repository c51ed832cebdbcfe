import fc from 'fast-check';
import { buildEntries } from '../../../dev/sampleData/factories';
import { createTestScope } from '../../../dev/testing/testScope';
import { deleteEntries } from '../../db/entries/deletion';
import { ENTRY_COLUMNS } from '../../db/entries/expressions';
import { insertEntries } from '../../db/entries/insertEntries';
import { MAX_AMOUNT_MINOR } from '../../domain/entry';
import { parseNote, parseTitle } from '../../domain/entryForm';
import {
  addDaysToDate,
  countDays,
  SUPPORTED_DATE_RANGE,
} from '../../domain/localDate';
import { exportCsv } from './exportCsv';
import { startImport } from './importSteps';

const FORMAT = { decimalSeparator: '.', fractionDigitCount: 2 };
const HEADER = 'Date,Title,Sales\n';
const BREAD_ROW = '2027-03-24,BREAD,10\n';

async function exportText(scope, format = FORMAT) {
  await exportCsv(scope, SUPPORTED_DATE_RANGE, format, jest.fn());
  return scope.services.sharing.sharedFiles.at(-1).text;
}

async function openContent(
  scope,
  content,
  fractionDigitCount = 2,
  onProgress = jest.fn(),
) {
  const { documentPicker } = scope.services;
  documentPicker.pickedDocument = { fileName: 'sales.csv', content };
  const pickedDocument = await documentPicker.pickDocument();
  return startImport(scope, pickedDocument, { fractionDigitCount }, onProgress);
}

function listEntries({ database }) {
  return database
    .selectFrom('entry')
    .select(ENTRY_COLUMNS)
    .orderBy('date')
    .orderBy('sequence_number')
    .execute();
}

describe('an exported file', () => {
  const textArbitrary = fc.string({
    unit: fc.oneof(
      fc.constantFrom(...'"\',;|\t\n =+-@0', 'Total', 'Date', 'e\u0301'),
      fc
        .string({ unit: 'grapheme', maxLength: 1 })
        .filter(text => !text.includes('\ufffd')),
    ),
  });
  const entryArbitrary = fc.record({
    type: fc.constantFrom('in', 'out'),
    amountMinor: fc.integer({ min: 1, max: MAX_AMOUNT_MINOR }),
    title: textArbitrary.map(text => parseTitle(text).title).filter(Boolean),
    note: textArbitrary.map(text => parseNote(text).note),
    date: fc
      .nat(countDays(SUPPORTED_DATE_RANGE) - 1)
      .map(dayCount => addDaysToDate(SUPPORTED_DATE_RANGE.start, dayCount)),
  });
  const formatArbitrary = fc.record({
    decimalSeparator: fc.constantFrom('.', ','),
    fractionDigitCount: fc.constantFrom(0, 2),
  });

  test('imports as the same entries', async () => {
    const scope = await createTestScope();
    await fc.assert(
      fc.asyncProperty(
        fc.array(entryArbitrary, { minLength: 1 }),
        formatArbitrary,
        async (entries, format) => {
          await insertEntries(scope.database, entries, new Date(0));
          const storedEntries = await listEntries(scope);
          const text = await exportText(scope, format);
          await scope.database.deleteFrom('entry').execute();

          const { review } = await openContent(
            scope,
            text,
            format.fractionDigitCount,
          );
          expect(review.withoutMatches.entries).toEqual(storedEntries);
        },
      ),
    );
  });

  test('adds nothing when it is imported a second time', async () => {
    const text = await exportText(
      await createTestScope({ entries: buildEntries(2500) }),
    );
    const scope = await createTestScope();
    const firstStep = await openContent(scope, text);
    await insertEntries(
      scope.database,
      firstStep.review.withMatches.entries,
      new Date(0),
    );

    const { review } = await openContent(scope, text);
    expect(review).toMatchObject({
      knownIdCount: 2500,
      withMatches: { entries: [] },
    });
  });

  test('skips the id of a deleted entry', async () => {
    const scope = await createTestScope({ entries: [{}] });
    const text = await exportText(scope);
    const [{ id }] = await listEntries(scope);
    await deleteEntries(scope.database, [id], new Date(0));

    const { review } = await openContent(scope, text);
    expect(review.knownIdCount).toBe(1);
  });

  test('treats an appended copy of a row, without an id, as new', async () => {
    const scope = await createTestScope({ entries: [{}] });
    const text = `${await exportText(scope)}2027-03-24,Money in,Bread,10.00,,`;

    const { review } = await openContent(scope, text);
    expect(review.withoutMatches.entries).toHaveLength(1);
  });
});

test('matches each journal entry with one of several identical rows', async () => {
  const scope = await createTestScope({
    entries: [{}, { type: 'out' }, { amountMinor: 1001 }],
  });
  const { review } = await openContent(scope, HEADER + BREAD_ROW.repeat(3));
  expect(review).toMatchObject({
    matchCount: 1,
    withoutMatches: { totals: { entryCount: 2, inMinor: 2000n } },
    withMatches: { totals: { entryCount: 3, inMinor: 3000n } },
  });
});

test('refuses a file over 25 MB without copying it', async () => {
  const pickedDocument = {
    byteCount: 25 * 1024 * 1024 + 1,
    copyToCache: jest.fn(),
  };
  const step = await startImport(
    await createTestScope(),
    pickedDocument,
    FORMAT,
    jest.fn(),
  );
  expect(step.error).toEqual({ code: 'tooLarge' });
  expect(pickedDocument.copyToCache).not.toHaveBeenCalled();
});

test.each(['latin1', 'utf16le'])('refuses a file in %s', async encoding => {
  const bytes = Buffer.from(`${HEADER}2027-03-24,Käse,5`, encoding);
  const step = await openContent(await createTestScope(), bytes);
  expect(step.error).toEqual({ code: 'notUtf8' });
});

test('deletes the cached copy of the file', async () => {
  const scope = await createTestScope();
  await openContent(scope, HEADER + BREAD_ROW);
  const { files } = scope.services;
  expect(await files.listFiles(files.cacheDirectory)).toEqual([]);
});

test('lets timers run between any two progress reports', async () => {
  const events = [];
  await openContent(
    await createTestScope(),
    HEADER + BREAD_ROW.repeat(4000),
    2,
    () => {
      events.push('progress');
      setTimeout(() => events.push('timer'), 0);
    },
  );
  expect(events.join(' ')).toMatch(/^(progress timer ?){15,}$/);
});
