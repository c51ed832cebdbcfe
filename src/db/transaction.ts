import type { JournalDatabase } from './schema';

/**
 * Runs `operation` in a new transaction, or in `database` if that already is
 * one. `operation` must query only its argument: the outer `database` waits
 * for the transaction to end, so using it there deadlocks.
 */
export function runInTransaction<Result>(
  database: JournalDatabase,
  operation: (transaction: JournalDatabase) => Promise<Result>,
): Promise<Result> {
  return database.isTransaction
    ? operation(database)
    : database.transaction().execute(operation);
}
