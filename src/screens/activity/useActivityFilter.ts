import { useMemo, useState } from 'react';
import {
  type FilterValues,
  toEntryFilter,
  toFilterValues,
} from '../../domain/activity/filterValues';
import type { EntryFilter } from '../../domain/entry';
import { useCalendar } from '../../hooks/locale/useCalendar';
import type { TabParamList } from '../../navigation/routes';

type ActivityParams = TabParamList['Activity'];

interface ActivityFilter {
  /** Keeps its identity until `values` or today's date change. */
  filter: EntryFilter;
  values: FilterValues;
  setValues(values: FilterValues): void;
}

/** Holds the filter. Each navigation with a `filter` parameter replaces it. */
export function useActivityFilter(params: ActivityParams): ActivityFilter {
  const calendar = useCalendar();
  const [values, setValues] = useState<FilterValues>({});
  const [appliedParams, setAppliedParams] = useState<ActivityParams>();

  // Set during the render, so that no query starts with the previous filter.
  if (params?.filter && params !== appliedParams) {
    setAppliedParams(params);
    setValues(toFilterValues(params.filter, calendar));
  }

  const filter = useMemo(
    () => toEntryFilter(values, calendar),
    [values, calendar],
  );
  return { filter, values, setValues };
}
