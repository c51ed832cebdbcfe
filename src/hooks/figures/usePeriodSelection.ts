import { getMonthKey } from '../../domain/localDate';
import type { Period } from '../../domain/periods';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { type PeriodOrigin, periodSelected } from '../../store/periodSlice';
import { useCalendar } from '../locale/useCalendar';

interface PeriodSelectionControl {
  /** Null unless the owner picked a period during the current month. */
  selectedPeriod: Period | null;
  selectPeriod(period: Period, origin?: PeriodOrigin): void;
}

export function usePeriodSelection(): PeriodSelectionControl {
  const dispatch = useAppDispatch();
  const selection = useAppSelector(state => state.period);
  const monthKey = getMonthKey(useCalendar().today);
  return {
    selectedPeriod: selection?.monthKey === monthKey ? selection.period : null,
    selectPeriod: (period, origin = 'owner') =>
      dispatch(periodSelected({ period, origin, monthKey })),
  };
}
