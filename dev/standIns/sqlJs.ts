import type { Database, Statement } from 'sql.js';
import type { SqlResult, SqlValue } from '../../src/services/database';

const MAX_PARAMETER_COUNT = 32_766;
const CONNECTION_PRAGMAS = ['foreign_keys', 'synchronous', 'temp_store'];

/** Runs one statement, and throws for input that the phone would mishandle. */
export function runStatement(
  database: Database,
  sql: string,
  parameters: readonly SqlValue[] = [],
): SqlResult {
  validateParameters(parameters);
  const statement = database.prepare(sql);
  try {
    // SQLite compiles only the first statement of `sql`.
    if (sql.slice(statement.getSQL().length).trim() !== '') {
      throw new Error(`sql holds more than one statement: ${sql}`);
    }
    statement.bind([...parameters]);
    const rows = readRows(statement);
    return { rows, affectedRowCount: database.getRowsModified() };
  } finally {
    statement.free();
  }
}

/**
 * Returns the database file. sql.js reopens the connection to read it, so the
 * caller must first check `hasConnectionState`.
 */
export function exportBytes(database: Database): Uint8Array {
  const pragmaStatements = CONNECTION_PRAGMAS.map(name => {
    const [row] = runStatement(database, `PRAGMA ${name}`).rows;
    return `PRAGMA ${name} = ${row?.[name]}`;
  });
  const bytes = database.export();
  pragmaStatements.forEach(statement => database.run(statement));
  return bytes;
}

/**
 * Closes `database` as SQLite does, without its open transaction. Returns the
 * file, or null for a damaged one, which sql.js cannot export.
 */
export function closeDatabase(database: Database): Uint8Array | null {
  if (isInTransaction(database)) {
    database.run('ROLLBACK');
  }
  const bytes = isReadable(database) ? database.export() : null;
  database.close();
  return bytes;
}

/** Whether reopening would lose a transaction, attachment or temporary table. */
export function hasConnectionState(database: Database): boolean {
  const stateQuery = `
    SELECT name FROM pragma_database_list WHERE name NOT IN ('main', 'temp')
    UNION ALL SELECT name FROM sqlite_temp_schema`;
  return (
    isInTransaction(database) ||
    runStatement(database, stateQuery).rows.length > 0
  );
}

/** `getAsObject` would read the column names again for every row. */
function readRows(statement: Statement): SqlResult['rows'] {
  const columnNames = statement.getColumnNames();
  const rows: SqlResult['rows'] = [];
  while (statement.step()) {
    const values = statement.get();
    const row: Record<string, SqlValue> = {};
    columnNames.forEach((name, index) => {
      row[name] = values[index] as SqlValue;
    });
    rows.push(row);
  }
  return rows;
}

/** sql.js does not expose `sqlite3_get_autocommit`, but a nested BEGIN fails. */
function isInTransaction(database: Database): boolean {
  try {
    database.run('BEGIN; ROLLBACK');
    return false;
  } catch {
    return true;
  }
}

function isReadable(database: Database): boolean {
  try {
    database.run('SELECT 1 FROM sqlite_schema');
    return true;
  } catch {
    return false;
  }
}

function validateParameters(parameters: readonly unknown[]): void {
  if (parameters.length > MAX_PARAMETER_COUNT) {
    throw new Error(
      `${parameters.length} parameters exceed the limit of ${MAX_PARAMETER_COUNT}`,
    );
  }
  parameters.forEach((value, index) => {
    if (typeof value === 'string') {
      if (value.includes('\0')) {
        throw new Error(`Parameter ${index} contains a NUL character`);
      }
    } else if (value !== null && typeof value !== 'number') {
      throw new Error(`Parameter ${index} has unbindable type ${typeof value}`);
    }
  });
}
