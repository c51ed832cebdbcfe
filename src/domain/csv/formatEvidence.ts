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
  doubtfulSeparators: Set<DecimalSeparator>;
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
    doubtfulSeparators: new Set(),
  };
}

export function addFormatEvidence(
  evidence: FormatEvidence,
  { record: { lineNumber }, dateCell, dates, amounts }: SheetRow,
  fractionDigitCount: number,
): void {
  if (dates.monthFirst === null) {
    evidence.dateOrders.add('dayFirst');
  } else if (dates.dayFirst === null) {
    evidence.dateOrders.add('monthFirst');
  } else if (dates.dayFirst !== dates.monthFirst) {
    evidence.ambiguousDate ??= { lineNumber, value: dateCell };
  }
  for (const amount of amounts) {
    const decimalSeparator = inferDecimalSeparator(amount, fractionDigitCount);
    if (decimalSeparator !== null) {
      evidence.decimalSeparators.add(decimalSeparator);
    } else if (isAmountAmbiguous(amount)) {
      const value = amount.numberText;
      evidence.ambiguousAmount ??= { lineNumber, value };
      if (value.endsWith('0')) {
        evidence.doubtfulSeparators.add(value.includes('.') ? '.' : ',');
      }
    }
  }
}

export function resolveFormats(
  evidence: FormatEvidence,
  answers: CsvAnswers,
): SheetFormats {
  const dateOrder = answers.dateOrder ?? getSoleValue(evidence.dateOrders);
  const decimalSeparator =
    answers.decimalSeparator ?? getProvenSeparator(evidence);
  const questions: CsvQuestion[] = [];
  if (evidence.ambiguousDate) {
    questions.push({
      ...evidence.ambiguousDate,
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
  doubtfulSeparators,
}: FormatEvidence): DecimalSeparator | undefined {
  const separator = getSoleValue(decimalSeparators);
  return separator && doubtfulSeparators.has(separator) ? undefined : separator;
}

function getSoleValue<Value>(values: Set<Value>): Value | undefined {
  return values.size === 1 ? [...values][0] : undefined;
}
