import { type Duration, sub } from 'date-fns';
import {
  addDaysToDate,
  countDays,
  type DateRange,
  getMonthRange,
  toLocalDate,
  toLocalNoon,
} from '../localDate';
import { type Calendar, getPeriodRange, type Period } from '../periods';
import { calculateProfit, type Totals } from '../totals';
import { getAbsoluteAmount } from './ratios';

export interface ComparedRanges {
  currentRange: DateRange;
  previousRange: DateRange;
}

export interface Comparison extends ComparedRanges {
  periodKind: Period['kind'];
  currentTotals: Totals;
  previousTotals: Totals;
}

/** `more` and `less` compare two profits. The last three involve a loss. */
type ProfitTrend =
  'same' | 'more' | 'less' | 'recovered' | 'smallerLoss' | 'worse';

export type ChangeDirection = 'up' | 'down' | 'none';

interface ProfitChange {
  trend: ProfitTrend;
  direction: ChangeDirection;
  /** Never negative. */
  differenceMinor: bigint;
}

const TREND_DIRECTIONS: Record<ProfitTrend, ChangeDirection> = {
  same: 'none',
  more: 'up',
  recovered: 'up',
  smallerLoss: 'up',
  less: 'down',
  worse: 'down',
};

const RUNNING_PERIOD_DURATIONS = {
  today: { days: 1 },
  thisWeek: { weeks: 1 },
  thisMonth: { months: 1 },
  thisYear: { years: 1 },
} satisfies Record<string, Duration>;

/**
 * A running period is cut at today and compared with the same part of the
 * previous one, Last month with the whole month before, and a custom range
 * with the equally long range before it.
 */
export function getComparedRanges(
  period: Period,
  calendar: Calendar,
): ComparedRanges {
  const range = getPeriodRange(period, calendar);
  if (period.kind === 'lastMonth') {
    const previousRange = getMonthRange(addDaysToDate(range.start, -1));
    return { currentRange: range, previousRange };
  }
  if (period.kind === 'custom') {
    const previousRange = shiftRangeBack(range, { days: countDays(range) });
    return { currentRange: range, previousRange };
  }
  const currentRange = { start: range.start, end: calendar.today };
  const duration = RUNNING_PERIOD_DURATIONS[period.kind];
  return {
    currentRange,
    previousRange: shiftRangeBack(currentRange, duration),
  };
}

export function calculateProfitChange({
  currentTotals,
  previousTotals,
}: Pick<Comparison, 'currentTotals' | 'previousTotals'>): ProfitChange {
  const currentMinor = calculateProfit(currentTotals);
  const previousMinor = calculateProfit(previousTotals);
  const trend = getProfitTrend(currentMinor, previousMinor);
  return {
    trend,
    direction: TREND_DIRECTIONS[trend],
    differenceMinor: getAbsoluteAmount(currentMinor - previousMinor),
  };
}

function getProfitTrend(
  currentMinor: bigint,
  previousMinor: bigint,
): ProfitTrend {
  if (currentMinor === previousMinor) {
    return 'same';
  }
  const hasImproved = currentMinor > previousMinor;
  if (currentMinor < 0n) {
    return hasImproved ? 'smallerLoss' : 'worse';
  }
  if (previousMinor < 0n) {
    return 'recovered';
  }
  return hasImproved ? 'more' : 'less';
}

/** A day that the earlier month lacks becomes that month's last day. */
function shiftRangeBack(range: DateRange, duration: Duration): DateRange {
  return {
    start: toLocalDate(sub(toLocalNoon(range.start), duration)),
    end: toLocalDate(sub(toLocalNoon(range.end), duration)),
  };
}
