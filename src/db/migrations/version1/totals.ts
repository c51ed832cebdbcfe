export const TOTALS_STATEMENTS = [
  `CREATE TABLE period_totals (
    period_key TEXT PRIMARY KEY,
    in_minor TEXT NOT NULL,
    out_minor TEXT NOT NULL,
    profit_minor TEXT NOT NULL,
    computed_at TEXT NOT NULL,
    stale INTEGER NOT NULL CHECK (stale IN (0, 1))
  ) STRICT`,
];
