import { Mutex } from 'async-mutex';
import {
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';
import type { SqlConnection, SqlValue } from '../services/database';

/** Connects Kysely to a `SqlConnection`, which it closes when destroyed. */
export function createDialect(connection: SqlConnection): Dialect {
  return {
    createAdapter: () => new TransactionalSqliteAdapter(),
    createDriver: () => createDriver(connection),
    createIntrospector: database => new SqliteIntrospector(database),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}

/** Makes the migrator use a transaction, so a failed migration rolls back. */
class TransactionalSqliteAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/** The mutex keeps other statements out of a running transaction. */
function createDriver(connection: SqlConnection): Driver {
  const mutex = new Mutex();
  const kyselyConnection = adaptConnection(connection);
  return {
    async init() {},
    async acquireConnection() {
      await mutex.acquire();
      return kyselyConnection;
    },
    async releaseConnection() {
      mutex.release();
    },
    async beginTransaction() {
      await connection.execute('BEGIN');
    },
    async commitTransaction() {
      await connection.execute('COMMIT');
    },
    async rollbackTransaction() {
      try {
        await connection.execute('ROLLBACK');
      } catch (error) {
        // After some errors, such as a full disk, SQLite has already rolled
        // back. Throwing here would hide that first error.
        if (!String(error).includes('no transaction is active')) {
          throw error;
        }
      }
    },
    destroy: () => mutex.runExclusive(() => connection.close()),
  };
}

function adaptConnection(connection: SqlConnection): DatabaseConnection {
  return {
    async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
      const { rows, affectedRowCount } = await connection.execute(
        query.sql,
        query.parameters as SqlValue[],
      );
      return { rows: rows as Row[], numAffectedRows: BigInt(affectedRowCount) };
    },
    streamQuery() {
      throw new Error('SqlConnection does not support streamed queries');
    },
  };
}
