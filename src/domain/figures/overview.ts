import type { EntryType } from '../entry';
import type { DailyTotals, TitleGroup, Totals } from '../totals';
import type { Comparison } from './comparison';
import type { DisplayedPeriod } from './displayedPeriod';

/** The part of a period's figures that the totals cache keeps. */
export interface StoredTotals extends Pick<Totals, 'inMinor' | 'outMinor'> {
  computedAt: Date;
}

export interface Figures extends Totals, StoredTotals {
  dailyTotals: DailyTotals[];
  /** Null unless both compared ranges have entries. */
  comparison: Comparison | null;
  /** The largest groups of each type, largest first. */
  topGroups: Record<EntryType, TitleGroup[]>;
}

interface LoadingOverview extends DisplayedPeriod {
  status: 'loading';
  figures: null;
}

export interface CurrentOverview extends DisplayedPeriod {
  status: 'current';
  figures: Figures;
  isJournalEmpty: boolean;
}

export interface StaleOverview extends DisplayedPeriod {
  status: 'stale';
  /** The result of the last successful computation for `range`, if any. */
  figures: Figures | StoredTotals | null;
}

/** The period that Home and Insights show, with its figures. */
export type Overview = LoadingOverview | CurrentOverview | StaleOverview;
