import type { EntryFilter, EntryType } from '../entry';
import type { Comparison } from '../figures/comparison';
import type { Figures } from '../figures/overview';
import type { DateRange } from '../localDate';
import type { Calendar } from '../periods';
import { getTypeTotal, type TitleGroup, type Totals } from '../totals';
import {
  findBestDay,
  findStrongestWeekday,
  type SalesPattern,
} from './salesPatterns';

export const MIN_INSIGHT_ENTRY_COUNT = 3;

export interface RisingCost {
  title: string;
  currentMinor: bigint;
  previousMinor: bigint;
}

interface InsightBase {
  /** Selects the entries behind the insight. */
  filter: EntryFilter;
}

export interface ProfitChangeInsight extends InsightBase {
  kind: 'changeVsPrevious';
  comparison: Comparison;
}

export interface TopGroupInsight extends InsightBase {
  kind: 'topSource' | 'topCost';
  group: TitleGroup;
  typeTotalMinor: bigint;
}

export interface SalesPatternInsight extends InsightBase, SalesPattern {
  kind: 'bestDay' | 'strongestWeekday';
}

export interface MarginInsight extends InsightBase {
  kind: 'margin';
  totals: Totals;
}

export interface RisingCostInsight extends InsightBase, RisingCost {
  kind: 'risingCost';
  comparison: Comparison;
}

export type Insight =
  | ProfitChangeInsight
  | TopGroupInsight
  | SalesPatternInsight
  | MarginInsight
  | RisingCostInsight;

interface InsightInput {
  range: DateRange;
  figures: Figures;
  risingCost: RisingCost | null;
  calendar: Calendar;
}

/** Returns the insights that hold for the period, in display order. */
export function createInsights(input: InsightInput): Insight[] {
  const { range, figures, calendar } = input;
  if (figures.entryCount < MIN_INSIGHT_ENTRY_COUNT) {
    return [];
  }
  const bestDay = findBestDay(figures.dailyTotals, range, calendar);
  const weekday = findStrongestWeekday(figures.dailyTotals, range, calendar);
  return [
    createProfitChangeInsight(input),
    createTopGroupInsight('in', input),
    createTopGroupInsight('out', input),
    createSalesPatternInsight('bestDay', bestDay),
    createMarginInsight(input),
    createSalesPatternInsight('strongestWeekday', weekday),
    createRisingCostInsight(input),
  ].filter(insight => insight !== null);
}

function createProfitChangeInsight({
  figures: { comparison },
}: InsightInput): ProfitChangeInsight | null {
  if (!comparison) {
    return null;
  }
  const filter = { range: comparison.currentRange };
  return { kind: 'changeVsPrevious', comparison, filter };
}

function createTopGroupInsight(
  type: EntryType,
  { range, figures }: InsightInput,
): TopGroupInsight | null {
  const [group] = figures.topGroups[type];
  if (!group) {
    return null;
  }
  return {
    kind: type === 'in' ? 'topSource' : 'topCost',
    group,
    typeTotalMinor: getTypeTotal(figures, type),
    filter: { type, range, title: group.title },
  };
}

function createSalesPatternInsight(
  kind: SalesPatternInsight['kind'],
  pattern: SalesPattern | null,
): SalesPatternInsight | null {
  if (!pattern) {
    return null;
  }
  return { kind, ...pattern, filter: { type: 'in', range: pattern.range } };
}

function createMarginInsight({
  range,
  figures,
}: InsightInput): MarginInsight | null {
  if (figures.inMinor === 0n || figures.outMinor === 0n) {
    return null;
  }
  return { kind: 'margin', totals: figures, filter: { range } };
}

function createRisingCostInsight({
  figures: { comparison },
  risingCost,
}: InsightInput): RisingCostInsight | null {
  if (!comparison || !risingCost) {
    return null;
  }
  const { title } = risingCost;
  return {
    kind: 'risingCost',
    ...risingCost,
    comparison,
    filter: { type: 'out', range: comparison.currentRange, title },
  };
}
