export const REMINDER_STATEMENTS = [
  `CREATE TABLE reminder_settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    weekly_summary INTEGER NOT NULL DEFAULT 0 CHECK (weekly_summary IN (0, 1)),
    missed_log_nudge INTEGER NOT NULL DEFAULT 0 CHECK (missed_log_nudge IN (0, 1)),
    offer_shown INTEGER NOT NULL DEFAULT 0 CHECK (offer_shown IN (0, 1)),
    weekly_day INTEGER CHECK (weekly_day BETWEEN 0 AND 6),
    hour INTEGER NOT NULL DEFAULT 9 CHECK (hour BETWEEN 0 AND 23)
  ) STRICT`,

  'INSERT INTO reminder_settings (id) VALUES (1)',

  `CREATE TABLE scheduled_nudge (
    date TEXT PRIMARY KEY CHECK (date IS date(date)),
    fire_at TEXT NOT NULL
  ) STRICT`,
];
