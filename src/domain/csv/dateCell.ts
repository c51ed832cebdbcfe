import { isExists } from 'date-fns';
import { isInRange, type LocalDate, SUPPORTED_DATE_RANGE } from '../localDate';
import { normalizeDigits } from '../numberText';
import { normalizeSearchText } from '../searchText';
import { MONTH_NAMES } from './vocabulary';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

/** The date that a cell holds under each order, or null if it is invalid. */
export type DateCandidates = Record<DateOrder, LocalDate | null>;

const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const TIME_SUFFIX =
  /(t|,? | at )\d{1,2}:\d\d(:\d\d(\.\d+)?)?( ?[ap]m)? ?(z|utc|gmt)?([+-][\d:]+)?$/;
const ORDINAL_SUFFIX = /(\d)(st|nd|rd|th|er)\b/;
const PART_SEPARATORS = /([\s,./年月日년월일-]|\b(of|de)\b)+/g;

const YEAR_FIRST = /^(\d{4}) (\d{1,2}|[a-z]+) (\d{1,2})$/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST = /^(\d{1,2}|[a-z]+) (\d{1,2}|[a-z]+) (\d{4}|\d\d)$/;

/** A time of day is ignored: the date counts as it is written. */
export function parseDateCell(cell: string): DateCandidates {
  const text = normalizeSearchText(normalizeDigits(cell))
    .replace(WEEKDAY_PREFIX, '')
    .replace(TIME_SUFFIX, '')
    .replace(ORDINAL_SUFFIX, '$1')
    .replace(PART_SEPARATORS, ' ')
    .trim();

  const yearFirstMatch = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (yearFirstMatch) {
    const [, year = '', month = '', day = ''] = yearFirstMatch;
    const date = createDate(year, month, day);
    return { dayFirst: date, monthFirst: date, yearFirst: date };
  }

  const [, first = '', second = '', third = ''] = YEAR_LAST.exec(text) ?? [];
  const dayFirst = createDate(third, second, first);
  const monthFirst = createDate(third, first, second);
  if (/[a-z]/.test(text)) {
    const date = dayFirst ?? monthFirst;
    return { dayFirst: date, monthFirst: date, yearFirst: date };
  }
  return { dayFirst, monthFirst, yearFirst: createDate(first, second, third) };
}

export function hasDate({ dayFirst, monthFirst }: DateCandidates): boolean {
  return dayFirst !== null || monthFirst !== null;
}

/** Returns 1 to 12 for a name or its unique prefix of three or more letters. */
export function parseMonthName(word: string): number | null {
  const [month = null, ...otherMonths] = MONTH_NAMES.flatMap((names, index) =>
    names.some(name => name.startsWith(word)) ? [index + 1] : [],
  );
  return word.length >= 3 && otherMonths.length === 0 ? month : null;
}

function createDate(
  yearText: string,
  monthText: string,
  dayText: string,
): LocalDate | null {
  const year = expandYear(yearText);
  const month = /[a-z]/.test(monthText)
    ? parseMonthName(monthText)
    : Number(monthText);
  if (month === null || !isExists(year, month - 1, Number(dayText))) {
    return null;
  }
  const date = [
    String(year).padStart(4, '0'),
    String(month).padStart(2, '0'),
    dayText.padStart(2, '0'),
  ].join('-');
  return isInRange(date, SUPPORTED_DATE_RANGE) ? date : null;
}

/** Reads a two-digit year as one from 1970 to 2069. */
function expandYear(yearText: string): number {
  const year = Number(yearText);
  return yearText.length === 2 ? year + (year < 70 ? 2000 : 1900) : year;
}
