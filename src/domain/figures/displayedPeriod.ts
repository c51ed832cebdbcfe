import { type DateRange, isSameYear } from '../localDate';
import { type Calendar, getPeriodRange, type Period } from '../periods';

export interface PeriodRequest {
  /** Null until the owner picks a period. */
  selectedPeriod: Period | null;
  calendar: Calendar;
}

export interface EntryPresence {
  hasEntries: boolean;
  hasEntriesThisYear: boolean;
  hasEntriesThisMonth: boolean;
}

export interface NewMonthNotice {
  offersLastMonth: boolean;
}

export interface DisplayedPeriod {
  period: Period;
  range: DateRange;
  /** Set when the new-month rule replaced This month with This year. */
  newMonthNotice: NewMonthNotice | null;
}

/** Returns the period of `request` before the new-month rule is applied. */
export function getRequestedPeriod({
  selectedPeriod,
  calendar,
}: PeriodRequest): DisplayedPeriod {
  const period = selectedPeriod ?? { kind: 'thisMonth' };
  return {
    period,
    range: getPeriodRange(period, calendar),
    newMonthNotice: null,
  };
}

/** Defaults to This year while the journal has entries and this month has none. */
export function applyNewMonthRule(
  request: PeriodRequest,
  presence: EntryPresence,
): DisplayedPeriod {
  const { selectedPeriod, calendar } = request;
  if (selectedPeriod || !presence.hasEntries || presence.hasEntriesThisMonth) {
    return getRequestedPeriod(request);
  }
  const period: Period = { kind: 'thisYear' };
  const lastMonth = getPeriodRange({ kind: 'lastMonth' }, calendar);
  const isJanuary = !isSameYear(lastMonth.start, calendar.today);
  return {
    period,
    range: getPeriodRange(period, calendar),
    newMonthNotice: {
      offersLastMonth: isJanuary && !presence.hasEntriesThisYear,
    },
  };
}
