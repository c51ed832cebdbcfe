export const ENTRY_STATEMENTS = [
  `CREATE TABLE entry (
    sequence_number INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    type TEXT NOT NULL CHECK (type IN ('in', 'out')),
    amount_minor INTEGER NOT NULL CHECK (amount_minor BETWEEN 1 AND 99999999999),
    title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 60),
    title_key TEXT NOT NULL,
    date TEXT NOT NULL CHECK (date IS date(date)),
    note TEXT CHECK (length(note) BETWEEN 1 AND 500),
    search_text TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    deleted INTEGER NOT NULL DEFAULT 0 CHECK (deleted IN (0, 1)),
    deletion_id TEXT CHECK ((deletion_id IS NOT NULL) = deleted),
    deleted_at TEXT CHECK ((deleted_at IS NOT NULL) = deleted)
  ) STRICT`,

  `CREATE INDEX entry_totals_index
    ON entry (date, type, amount_minor, title_key) WHERE deleted = 0`,

  `CREATE INDEX entry_activity_index
    ON entry (date, sequence_number, type, amount_minor, search_text)
    WHERE deleted = 0`,

  `CREATE INDEX entry_title_index
    ON entry (title_key, type, date, sequence_number, amount_minor)
    WHERE deleted = 0`,

  `CREATE INDEX entry_deleted_index
    ON entry (deleted_at, sequence_number) WHERE deleted = 1`,

  `CREATE INDEX entry_deletion_index
    ON entry (deletion_id) WHERE deleted = 1`,

  `CREATE TABLE recent_title (
    type TEXT NOT NULL CHECK (type IN ('in', 'out')),
    title_key TEXT NOT NULL,
    use_order INTEGER NOT NULL UNIQUE,
    use_count INTEGER NOT NULL CHECK (use_count > 0),
    last_used_at TEXT NOT NULL,
    PRIMARY KEY (type, title_key)
  ) STRICT`,
];
