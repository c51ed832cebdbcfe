export const PROFILE_STATEMENTS = [
  `CREATE TABLE logo (
    id TEXT PRIMARY KEY,
    width INTEGER NOT NULL CHECK (width BETWEEN 1 AND 512),
    height INTEGER NOT NULL CHECK (height BETWEEN 1 AND 512),
    png_base64 TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE business_profile (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
    currency TEXT NOT NULL CHECK (currency GLOB '[A-Z][A-Z][A-Z]'),
    contact_line TEXT CHECK (length(contact_line) BETWEEN 1 AND 120),
    address_text TEXT CHECK (length(address_text) BETWEEN 1 AND 200),
    logo_id TEXT REFERENCES logo (id)
  ) STRICT`,
];
