export const RECEIPT_STATEMENTS = [
  `CREATE TABLE receipt (
    id TEXT PRIMARY KEY,
    entry_id TEXT NOT NULL UNIQUE REFERENCES entry (id) ON DELETE CASCADE,
    status TEXT NOT NULL CHECK (status IN ('draft', 'issued')),
    number INTEGER UNIQUE CHECK ((number IS NOT NULL) = (status = 'issued')),
    issued_at TEXT CHECK ((issued_at IS NOT NULL) = (status = 'issued')),
    customer_name TEXT CHECK (length(customer_name) BETWEEN 1 AND 80),
    show_note INTEGER NOT NULL DEFAULT 0 CHECK (show_note IN (0, 1)),
    watermark INTEGER NOT NULL CHECK (watermark IN (0, 1)),
    business_name TEXT,
    currency TEXT,
    contact_line TEXT,
    address_text TEXT,
    logo_id TEXT REFERENCES logo (id)
  ) STRICT`,

  'CREATE INDEX receipt_logo_index ON receipt (logo_id)',

  `CREATE TABLE line_item (
    id TEXT PRIMARY KEY,
    receipt_id TEXT NOT NULL REFERENCES receipt (id) ON DELETE CASCADE,
    line_index INTEGER NOT NULL CHECK (line_index BETWEEN 0 AND 49),
    description TEXT NOT NULL CHECK (length(description) BETWEEN 1 AND 80),
    quantity_thousandths INTEGER NOT NULL CHECK (quantity_thousandths > 0),
    unit_price_minor INTEGER NOT NULL CHECK (unit_price_minor >= 0),
    total_minor INTEGER NOT NULL CHECK (total_minor >= 0),
    UNIQUE (receipt_id, line_index)
  ) STRICT`,

  `CREATE TABLE receipt_counter (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    last_number INTEGER NOT NULL CHECK (last_number >= 0)
  ) STRICT`,

  'INSERT INTO receipt_counter (id, last_number) VALUES (1, 0)',

  `CREATE TABLE receipt_quota (
    month_key TEXT PRIMARY KEY,
    issued_count INTEGER NOT NULL CHECK (issued_count >= 0)
  ) STRICT`,
];
