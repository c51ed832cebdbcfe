import { openJournalDatabase } from '../../src/db/openJournalDatabase';
import type { JournalDatabase } from '../../src/db/schema';
import type { Session } from '../../src/services/accounts/AccountsApi';
import { getJournalDatabaseName } from '../../src/workflows/journal';
import { writeStoredSession } from '../../src/workflows/session/storedSession';
import type { StandIns } from '../standIns/standIns';
import { DEFAULT_SWITCHES, type SwitchStore } from '../standIns/switches';

/**
 * Stores `session` and fills its journal, which must be closed. The failure
 * switches are off meanwhile, since they are meant for the app.
 */
export async function seedSession(
  standIns: StandIns,
  switches: SwitchStore,
  session: Session,
  fillJournal: (database: JournalDatabase) => Promise<void>,
): Promise<void> {
  const values = switches.getValues();
  switches.setValues({ ...DEFAULT_SWITCHES, now: values.now });
  await writeStoredSession(standIns.secureStorage, session);
  const database = await openJournalDatabase(
    standIns.database,
    getJournalDatabaseName(session.user.id),
  );
  try {
    await fillJournal(database);
  } finally {
    await database.destroy();
    switches.setValues(values);
  }
}
