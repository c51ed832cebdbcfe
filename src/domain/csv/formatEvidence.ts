import type { DecimalSeparator } from '../moneyFormat';
import { inferDecimalSeparator, isAmountAmbiguous } from './amountCell';
import type { DateOrder } from './dateCell';
import type { CellExample, CsvAnswers, CsvQuestion } from './questions';
import type { SheetRow } from './sheetRow';

/** What the dated rows of a sheet show of its date and number formats. */
export interface FormatEvidence {
  dateOrders: Set<DateOrder>;
  decimalSeparators: Set<DecimalSeparator>;
  /** From numbers like `1.500`, which are valid with either meaning. */
  ambiguousSeparators: Set<DecimalSeparator>;
  /** The years of dates like `27-03-24`, if the year is first and if last. */
  leadingYears: Set<string>;
  trailingYears: Set<string>;
  shortYearDate?: CellExample;
  ambiguousDate?: CellExample;
  ambiguousAmount?: CellExample;
}

/** A format is undefined if it is neither answered nor proven. */
export interface SheetFormats {
  dateOrder: DateOrder | undefined;
  decimalSeparator: DecimalSeparator | undefined;
  questions: CsvQuestion[];
}

export function createFormatEvidence(): FormatEvidence {
  return {
    dateOrders: new Set(),
    decimalSeparators: new Set(),
    ambiguousSeparators: new Set(),
    leadingYears: new Set(),
    trailingYears: new Set(),
  };
}

export function addFormatEvidence(
  evidence: FormatEvidence,
  row: SheetRow,
  fractionDigitCount: number,
): void {
  addDateEvidence(evidence, row);
  addAmountEvidence(evidence, row, fractionDigitCount);
}

function addDateEvidence(
  evidence: FormatEvidence,
  { record: { lineNumber }, dateCell, dates }: SheetRow,
): void {
  const { dayFirst, monthFirst, yearFirst } = dates;
  if (monthFirst === null) {
    evidence.dateOrders.add('dayFirst');
  } else if (dayFirst === null) {
    evidence.dateOrders.add('monthFirst');
  } else if (dayFirst !== monthFirst) {
    evidence.ambiguousDate ??= { lineNumber, value: dateCell };
  }
  if (dayFirst && yearFirst && dayFirst !== yearFirst) {
    evidence.leadingYears.add(yearFirst.slice(0, 4));
    evidence.trailingYears.add(dayFirst.slice(0, 4));
    evidence.shortYearDate ??= { lineNumber, value: dateCell };
  }
}

function addAmountEvidence(
  evidence: FormatEvidence,
  { record: { lineNumber }, amounts }: SheetRow,
  fractionDigitCount: number,
): void {
  for (const amount of amounts) {
    const decimalSeparator = inferDecimalSeparator(amount, fractionDigitCount);
    if (decimalSeparator !== null) {
      evidence.decimalSeparators.add(decimalSeparator);
    } else if (isAmountAmbiguous(amount)) {
      const value = amount.numberText;
      evidence.ambiguousAmount ??= { lineNumber, value };
      if (value.endsWith('0')) {
        evidence.ambiguousSeparators.add(value.includes('.') ? '.' : ',');
      }
    }
  }
}

export function resolveFormats(
  evidence: FormatEvidence,
  answers: CsvAnswers,
): SheetFormats {
  // A sheet has fewer distinct years than days of the month.
  const canYearBeFirst =
    evidence.leadingYears.size < evidence.trailingYears.size;
  const ambiguousDate = canYearBeFirst
    ? evidence.shortYearDate
    : evidence.ambiguousDate;
  const dateOrder =
    answers.dateOrder ??
    (canYearBeFirst ? undefined : getSoleValue(evidence.dateOrders));
  const decimalSeparator =
    answers.decimalSeparator ?? getProvenSeparator(evidence);
  const questions: CsvQuestion[] = [];
  if (ambiguousDate) {
    questions.push({
      ...ambiguousDate,
      code: 'ambiguousDateOrder',
      answer: dateOrder,
    });
  }
  if (evidence.ambiguousAmount) {
    questions.push({
      ...evidence.ambiguousAmount,
      code: 'ambiguousDecimalSeparator',
      answer: decimalSeparator,
    });
  }
  return { dateOrder, decimalSeparator, questions };
}

function getProvenSeparator({
  decimalSeparators,
  ambiguousSeparators,
}: FormatEvidence): DecimalSeparator | undefined {
  const separator = getSoleValue(decimalSeparators);
  return separator && ambiguousSeparators.has(separator)
    ? undefined
    : separator;
}

function getSoleValue<Value>(values: Set<Value>): Value | undefined {
  return values.size === 1 ? [...values][0] : undefined;
}
