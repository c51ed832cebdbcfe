export const BACKUP_STATEMENTS = [
  `CREATE TABLE backup_status (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    exported_at TEXT,
    last_backup_at TEXT,
    reminder_dismissed_at TEXT
  ) STRICT`,

  'INSERT INTO backup_status (id) VALUES (1)',

  `CREATE TABLE last_restore (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    restored_at TEXT NOT NULL,
    last_sequence_number INTEGER NOT NULL,
    snapshot_index INTEGER NOT NULL CHECK (snapshot_index IN (0, 1))
  ) STRICT`,
];
