export const ENTITLEMENT_STATEMENTS = [
  `CREATE TABLE entitlement (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    plan TEXT NOT NULL CHECK (plan IN ('free', 'pro')),
    pro_expires_at TEXT
  ) STRICT`,

  "INSERT INTO entitlement (id, plan) VALUES (1, 'free')",
];
