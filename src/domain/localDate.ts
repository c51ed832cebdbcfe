import {
  addDays,
  differenceInCalendarDays,
  endOfMonth,
  endOfWeek,
  endOfYear,
  lightFormat,
  setHours,
  startOfMonth,
  startOfWeek,
  startOfYear,
} from 'date-fns';

/** A calendar date without a time zone, as `YYYY-MM-DD`. Sorts as text. */
export type LocalDate = string;

/** Both ends are included. */
export interface DateRange {
  start: LocalDate;
  end: LocalDate;
}

/** 0 is Sunday, as in `Date.getDay`. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export const DAYS_PER_WEEK = 7;

/** The dates that an entry may have. */
export const SUPPORTED_DATE_RANGE: DateRange = {
  start: '1970-01-01',
  end: '2099-12-31',
};

/** Returns the date of `instant` in the device's time zone. */
export function toLocalDate(instant: Date): LocalDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Noon exists on every date, whereas a clock change can skip midnight. */
export function toLocalNoon(date: LocalDate): Date {
  const year = Number(date.slice(0, 4));
  const monthIndex = Number(date.slice(5, 7)) - 1;
  const day = Number(date.slice(8, 10));
  return new Date(year, monthIndex, day, 12);
}

export function toLocalTime(date: LocalDate, hour: number): Date {
  return setHours(toLocalNoon(date), hour);
}

export function addDaysToDate(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(toLocalNoon(date), dayCount));
}

export function countDays({ start, end }: DateRange): number {
  return differenceInCalendarDays(toLocalNoon(end), toLocalNoon(start)) + 1;
}

export function listDates(range: DateRange): LocalDate[] {
  return Array.from({ length: countDays(range) }, (_, offset) =>
    addDaysToDate(range.start, offset),
  );
}

export function getEarlierDate(left: LocalDate, right: LocalDate): LocalDate {
  return left < right ? left : right;
}

export function getLaterDate(left: LocalDate, right: LocalDate): LocalDate {
  return left > right ? left : right;
}

export function isInRange(date: LocalDate, range: DateRange): boolean {
  return range.start <= date && date <= range.end;
}

export function isRangeOrdered({ start, end }: DateRange): boolean {
  return start <= end;
}

export function isSameRange(left: DateRange, right: DateRange): boolean {
  return left.start === right.start && left.end === right.end;
}

export function isSameYear(left: LocalDate, right: LocalDate): boolean {
  return left.slice(0, 4) === right.slice(0, 4);
}

export function getWeekday(date: LocalDate): Weekday {
  return toLocalNoon(date).getDay() as Weekday;
}

/** Returns `YYYY-MM`. */
export function getMonthKey(date: LocalDate): string {
  return date.slice(0, 7);
}

/** Returns `YYYY-MM-DD/YYYY-MM-DD`. */
export function getRangeKey({ start, end }: DateRange): string {
  return `${start}/${end}`;
}

export function getWeekRange(
  date: LocalDate,
  weekStartsOn: Weekday,
): DateRange {
  const noon = toLocalNoon(date);
  return toDateRange(
    startOfWeek(noon, { weekStartsOn }),
    endOfWeek(noon, { weekStartsOn }),
  );
}

export function getMonthRange(date: LocalDate): DateRange {
  const noon = toLocalNoon(date);
  return toDateRange(startOfMonth(noon), endOfMonth(noon));
}

export function getYearRange(date: LocalDate): DateRange {
  const noon = toLocalNoon(date);
  return toDateRange(startOfYear(noon), endOfYear(noon));
}

function toDateRange(start: Date, end: Date): DateRange {
  return { start: toLocalDate(start), end: toLocalDate(end) };
}
