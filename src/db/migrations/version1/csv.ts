export const CSV_STATEMENTS = [
  `CREATE TABLE csv_import (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    file_name TEXT NOT NULL,
    imported_at TEXT NOT NULL,
    first_sequence_number INTEGER NOT NULL,
    last_sequence_number INTEGER NOT NULL
  ) STRICT`,
];
