import type { EntryFilter } from '../entry';
import { type DateRange, isSameRange } from '../localDate';
import {
  type Calendar,
  getPeriodRange,
  type Period,
  PERIOD_PRESETS,
} from '../periods';
import { normalizeSearchText } from '../searchText';

/** The state of Activity's controls. A preset period moves with today's date. */
export interface FilterValues extends Omit<EntryFilter, 'range'> {
  period?: Period;
}

export function toEntryFilter(
  { type, title, period, searchQuery = '' }: FilterValues,
  calendar: Calendar,
): EntryFilter {
  return {
    type,
    title,
    range: period && getPeriodRange(period, calendar),
    searchQuery:
      normalizeSearchText(searchQuery) === '' ? undefined : searchQuery,
  };
}

export function toFilterValues(
  { range, ...otherValues }: EntryFilter,
  calendar: Calendar,
): FilterValues {
  return { ...otherValues, period: range && findPeriod(range, calendar) };
}

export function isFilterActive(filter: EntryFilter): boolean {
  return Object.values(filter).some(value => value !== undefined);
}

function findPeriod(range: DateRange, calendar: Calendar): Period {
  const preset = PERIOD_PRESETS.find(kind =>
    isSameRange(range, getPeriodRange({ kind }, calendar)),
  );
  return preset ? { kind: preset } : { kind: 'custom', range };
}
