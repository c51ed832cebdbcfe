/** The phone cannot bind `bigint` or `undefined`, and cuts text at a NUL. */
export type SqlValue = string | number | null;

export interface SqlResult {
  /** Integers arrive as doubles: select a sum with `CAST(… AS TEXT)`. */
  rows: Record<string, SqlValue>[];
  /** Meaningful only after INSERT, UPDATE or DELETE. */
  affectedRowCount: number;
}

export interface SqlConnection {
  /** Runs exactly one statement with at most 32,766 parameters. */
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<SqlResult>;
  close(): Promise<void>;
}

export interface DatabaseService {
  /** Creates the database if it is missing. Rejects if `name` is open. */
  openDatabase(name: string): Promise<SqlConnection>;
  /**
   * Writes a consistent copy of the open database `name` to `filePath`, which
   * must not exist. No transaction may be in progress.
   */
  exportDatabase(name: string, filePath: string): Promise<void>;
  /** Copies `filePath`, unchecked, over the closed database `name`. */
  importDatabase(filePath: string, name: string): Promise<void>;
  /** Deletes the closed database `name`. Does nothing if it is missing. */
  deleteDatabase(name: string): Promise<void>;
}
