export const ENTITLEMENT_STATEMENTS = [
  `CREATE TABLE entitlement (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    plan TEXT NOT NULL CHECK (plan IN ('free', 'pro')),
    pro_expires_at TEXT,
    reported INTEGER NOT NULL CHECK (reported IN (0, 1))
  ) STRICT`,

  "INSERT INTO entitlement (id, plan, reported) VALUES (1, 'free', 1)",
];
