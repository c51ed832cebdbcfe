import type { Database, SqlJsStatic } from 'sql.js';
import type {
  DatabaseService,
  SqlConnection,
  SqlResult,
  SqlValue,
} from '../../src/services/database';
import { type Autosave, createAutosave } from './autosave';
import type { ByteStore } from './byteStore';
import type { FakeFiles } from './files';
import {
  closeDatabase,
  exportBytes,
  hasConnectionState,
  runStatement,
} from './sqlJs';
import {
  createStatementMonitor,
  type StatementControls,
} from './statementMonitor';
import type { SwitchStore } from './switches';

export interface FakeDatabaseService
  extends DatabaseService, StatementControls {
  hasDatabase(name: string): Promise<boolean>;
  /** Runs `sql` on the open database `name`, unlogged and never failed. */
  executeDirectly(
    name: string,
    sql: string,
    parameters?: readonly SqlValue[],
  ): Promise<SqlResult>;
}

export interface DatabaseOptions {
  sqlJs: SqlJsStatic;
  /** Receives a database's bytes when it closes. */
  byteStore: ByteStore;
  isStatementLogEnabled?: boolean;
  /** Also writes to `byteStore` after each commit. */
  isAutosaveEnabled?: boolean;
}

interface OpenDatabase {
  database: Database;
  autosave: Autosave | null;
}

/** SQLite through sql.js, with the restrictions of the phone's library. */
export function createFakeDatabaseService(
  switches: SwitchStore,
  files: FakeFiles,
  options: DatabaseOptions,
): FakeDatabaseService {
  const { sqlJs, byteStore, isStatementLogEnabled = false } = options;
  const openDatabases = new Map<string, OpenDatabase>();
  const { inspectStatement, ...statementControls } = createStatementMonitor(
    switches,
    isStatementLogEnabled,
  );

  function getOpenDatabase(name: string): OpenDatabase {
    const openDatabase = openDatabases.get(name);
    if (openDatabase === undefined) {
      throw new Error(`Database ${name} is not open`);
    }
    return openDatabase;
  }

  function assertClosed(name: string): void {
    if (openDatabases.has(name)) {
      throw new Error(`Database ${name} is already open`);
    }
  }

  async function executeDirectly(
    name: string,
    sql: string,
    parameters?: readonly SqlValue[],
  ): Promise<SqlResult> {
    const { database, autosave } = getOpenDatabase(name);
    const result = runStatement(database, sql, parameters);
    await autosave?.handleStatement(sql);
    return result;
  }

  function createConnection(name: string, database: Database): SqlConnection {
    function saveBytes(bytes: Uint8Array): Promise<void> {
      return byteStore.writeBytes(getPath(name), bytes);
    }

    const autosave = options.isAutosaveEnabled
      ? createAutosave(database, saveBytes)
      : null;
    openDatabases.set(name, { database, autosave });
    return {
      async execute(sql, parameters = []) {
        await inspectStatement({ sql, parameters });
        if (openDatabases.get(name)?.database !== database) {
          throw new Error(`This connection to database ${name} is closed`);
        }
        return executeDirectly(name, sql, parameters);
      },
      async close() {
        autosave?.cancelSave();
        const bytes = closeDatabase(database);
        if (bytes !== null) {
          await saveBytes(bytes);
        }
        openDatabases.delete(name);
      },
    };
  }

  return {
    ...statementControls,
    executeDirectly,
    hasDatabase: async name =>
      openDatabases.has(name) ||
      (await byteStore.listPaths()).includes(getPath(name)),
    async openDatabase(name) {
      await switches.simulateOperation('databaseOpen');
      const bytes = await byteStore.readBytes(getPath(name));
      assertClosed(name);
      // sql.js may write into the array that it is given.
      const bytesCopy = new Uint8Array(bytes ?? []);
      return createConnection(name, new sqlJs.Database(bytesCopy));
    },
    async exportDatabase(name, filePath) {
      if (await files.hasFile(filePath)) {
        throw new Error(`File ${filePath} already exists`);
      }
      const { database } = getOpenDatabase(name);
      if (hasConnectionState(database)) {
        throw new Error(
          `Database ${name} has a transaction, an attachment or a temporary table`,
        );
      }
      await files.writeBytes(filePath, exportBytes(database));
    },
    async importDatabase(filePath, name) {
      assertClosed(name);
      const bytes = await files.readBytes(filePath);
      await byteStore.writeBytes(getPath(name), bytes);
    },
    async deleteDatabase(name) {
      assertClosed(name);
      await byteStore.deleteBytes(getPath(name));
    },
  };
}

function getPath(databaseName: string): string {
  return `/databases/${databaseName}`;
}
