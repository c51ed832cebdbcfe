import { CompiledQuery, SqliteQueryCompiler } from 'kysely';
import type { JournalDatabase } from '../../src/db/schema';

/**
 * Runs `operation` and returns the steps of SQLite's plans for all of its
 * statements, one step a line.
 */
export async function getQueryPlan(
  database: JournalDatabase,
  operation: (database: JournalDatabase) => Promise<unknown>,
): Promise<string> {
  const queriesById = new Map<object, CompiledQuery>();
  const executedQueries: CompiledQuery[] = [];
  await operation(
    database.withPlugin({
      // This also sees subqueries, which have no result of their own.
      transformQuery({ node, queryId }) {
        const query = new SqliteQueryCompiler().compileQuery(node, queryId);
        queriesById.set(queryId, query);
        return node;
      },
      async transformResult({ result, queryId }) {
        executedQueries.push(queriesById.get(queryId)!);
        return result;
      },
    }),
  );

  const steps: string[] = [];
  for (const { sql, parameters } of executedQueries) {
    const { rows } = await database.executeQuery<{ detail: string }>(
      CompiledQuery.raw(`EXPLAIN QUERY PLAN ${sql}`, [...parameters]),
    );
    steps.push(...rows.map(row => row.detail));
  }
  return steps.join('\n');
}
