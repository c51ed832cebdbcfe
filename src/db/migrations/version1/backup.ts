export const BACKUP_STATEMENTS = [
  `CREATE TABLE backup_status (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    last_backup_at TEXT,
    reminder_dismissed_at TEXT
  ) STRICT`,

  'INSERT INTO backup_status (id) VALUES (1)',
];
