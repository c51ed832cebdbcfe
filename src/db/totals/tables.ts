/** Sums are decimal text, because the phone reads integers as doubles. */
interface PeriodTotalsTable {
  period_key: string;
  in_minor: string;
  out_minor: string;
  profit_minor: string;
  computed_at: string;
  stale: 0 | 1;
}

export interface TotalsTables {
  period_totals: PeriodTotalsTable;
}
