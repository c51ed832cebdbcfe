import { scaleProgress, type Task, visitInSteps } from '../task';
import { type ColumnMapping, findMissingRole } from './columnMapping';
import { resolveDirections, type SheetDirections } from './directions';
import { createExcerpt } from './excerpt';
import { resolveFormats } from './formatEvidence';
import type { CsvAnswers, CsvQuestion } from './questions';
import type { CsvRecord } from './records';
import {
  type CsvEntry,
  parseRowEntries,
  type RowContext,
  type RowErrorReason,
} from './rowEntries';
import type { Sheet, SheetError } from './sheet';
import { scanSheet, type SheetScan } from './sheetScan';

export interface CsvOptions extends CsvAnswers {
  fractionDigitCount: number;
  /** Replaces the mapping that the column names suggest. */
  columnMapping?: ColumnMapping;
}

export type CsvError = SheetError | CsvQuestion | { code: 'ambiguousColumns' };

type SkipReason = 'heading' | 'total' | 'excluded';

/** A record that yields no entry. */
export interface OmittedRow<Reason = RowErrorReason | SkipReason> {
  lineNumber: number;
  reason: Reason;
  /** The start of the record's cells. */
  text: string;
}

/** Each record but the header is in `entries`, `rowErrors` or `skippedRows`. */
export interface SheetEntries {
  entries: CsvEntry[];
  rowErrors: OmittedRow<RowErrorReason>[];
  skippedRows: OmittedRow<SkipReason>[];
  columnMapping: ColumnMapping;
  /** Every ambiguity of the sheet, with its answer. */
  questions: CsvQuestion[];
  /** The kinds of row that the owner can choose to import. */
  rowQuestions: CsvQuestion[];
  /** The distinct currency labels of the amounts in `entries`. */
  currencyLabels: string[];
}

const MAX_EXCERPT_LENGTH = 120;

export function* readSheetEntries(
  sheet: Sheet,
  options: CsvOptions,
): Task<SheetEntries | { error: CsvError }> {
  const { fractionDigitCount } = options;
  const columnMapping = options.columnMapping ?? sheet.suggestion.columnMapping;
  const isUnconfirmed = !options.columnMapping && sheet.suggestion.isAmbiguous;
  if (isUnconfirmed || findMissingRole(columnMapping)) {
    return { error: { code: 'ambiguousColumns' } };
  }

  const scanTask = scanSheet(sheet, columnMapping, options);
  const scan = yield* scaleProgress(scanTask, 0, 0.5);
  const directions = resolveDirections(scan.directionEvidence, options);
  const secondTableStart = findSecondTableStart(scan, directions);
  if (secondTableStart) {
    const { lineNumber } = secondTableStart;
    return { error: { code: 'secondTable', lineNumber } };
  }

  const formats = resolveFormats(scan.formatEvidence, options);
  const questions = [...formats.questions, ...directions.questions];
  const openQuestion = questions.find(({ answer }) => answer === undefined);
  if (openQuestion) {
    return { error: openQuestion };
  }

  // Without an open question, this default changes the value of no amount.
  const { dateOrder, decimalSeparator = '.' } = formats;
  const collectionTask = collectEntries(scan, {
    columns: sheet.columns,
    columnMapping,
    dateOrder,
    amountFormat: { decimalSeparator, fractionDigitCount },
    directions,
  });
  const collection = yield* scaleProgress(collectionTask, 0.5, 1);
  return { ...collection, columnMapping, questions };
}

function findSecondTableStart(
  { secondHeader, directionHeading }: SheetScan,
  { questions }: SheetDirections,
): CsvRecord | undefined {
  // One direction for all amounts would merge a sales and a costs section.
  const isUnsigned = questions.some(
    question => 'subject' in question && question.subject === 'unsigned',
  );
  return secondHeader ?? (isUnsigned ? directionHeading : undefined);
}

function* collectEntries(
  { rows, headings, totals, rowQuestions }: SheetScan,
  context: RowContext,
): Task<Omit<SheetEntries, 'columnMapping' | 'questions'>> {
  const entries: CsvEntry[] = [];
  const rowErrors: OmittedRow<RowErrorReason>[] = [];
  const skippedRows: OmittedRow<SkipReason>[] = [
    ...headings.map(record => describeRow(record, 'heading')),
    ...totals.map(record => describeRow(record, 'total')),
  ];
  const ids = new Set<string>();
  const currencyLabels = new Set<string>();

  yield* visitInSteps(rows, row => {
    const result = parseRowEntries(row, context);
    if ('reason' in result) {
      rowErrors.push(describeRow(row.record, result.reason));
      return;
    }
    const [firstEntry] = result.entries;
    if (firstEntry === undefined) {
      skippedRows.push(describeRow(row.record, 'excluded'));
      return;
    }
    if (firstEntry.id !== undefined) {
      if (ids.has(firstEntry.id)) {
        rowErrors.push(describeRow(row.record, 'duplicateId'));
        return;
      }
      ids.add(firstEntry.id);
    }
    entries.push(...result.entries);
    row.amounts.forEach(amount => currencyLabels.add(amount.currencyLabel));
  });

  return {
    entries,
    rowErrors,
    skippedRows: skippedRows.sort(
      (left, right) => left.lineNumber - right.lineNumber,
    ),
    rowQuestions: [...rowQuestions.values()],
    currencyLabels: [...currencyLabels].filter(label => label !== ''),
  };
}

function describeRow<Reason extends string>(
  { lineNumber, cells }: CsvRecord,
  reason: Reason,
): OmittedRow<Reason> {
  const text = cells.filter(Boolean).join(' · ');
  return { lineNumber, reason, text: createExcerpt(text, MAX_EXCERPT_LENGTH) };
}
