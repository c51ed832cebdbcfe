import { Kysely } from 'kysely';
import { createDialect } from '../../src/db/dialect';
import type { JournalDatabase } from '../../src/db/schema';
import { getJournalDatabaseName } from '../../src/workflows/journal';
import { readStoredSession } from '../../src/workflows/session/storedSession';
import type { StandIns } from './standIns';

/**
 * Returns a second handle on the journal that the app has open. Its statements
 * are neither logged nor failed, and its writes do not refresh the screens.
 */
export function connectToSignedInJournal({
  database,
  secureStorage,
}: StandIns): JournalDatabase {
  return new Kysely({
    dialect: createDialect({
      async execute(sql, parameters) {
        const session = await readStoredSession(secureStorage);
        if (session === null) {
          throw new Error('No journal is open, because no user is signed in');
        }
        const name = getJournalDatabaseName(session.user.id);
        return database.executeDirectly(name, sql, parameters);
      },
      async close() {},
    }),
  });
}
