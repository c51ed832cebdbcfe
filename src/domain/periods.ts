import {
  addDaysToDate,
  type DateRange,
  getMonthRange,
  getWeekRange,
  getYearRange,
  type LocalDate,
  type Weekday,
} from './localDate';

export const PERIOD_PRESETS = [
  'today',
  'thisWeek',
  'thisMonth',
  'lastMonth',
  'thisYear',
] as const;

export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

export type Period =
  { kind: PeriodPreset } | { kind: 'custom'; range: DateRange };

export interface Calendar {
  today: LocalDate;
  weekStartsOn: Weekday;
}

export function getPeriodRange(
  period: Period,
  { today, weekStartsOn }: Calendar,
): DateRange {
  switch (period.kind) {
    case 'today':
      return { start: today, end: today };
    case 'thisWeek':
      return getWeekRange(today, weekStartsOn);
    case 'thisMonth':
      return getMonthRange(today);
    case 'lastMonth':
      return getMonthRange(addDaysToDate(getMonthRange(today).start, -1));
    case 'thisYear':
      return getYearRange(today);
    case 'custom':
      return period.range;
  }
}
