import { openJournalDatabase } from '../../src/db/openJournalDatabase';
import type { NativeViews } from '../../src/services/nativeViews';
import {
  getJournalDatabaseName,
  type JournalScope,
} from '../../src/workflows/journal';
import { type JournalSeed, seedJournal } from '../sampleData/seedJournal';
import { DEFAULT_SWITCHES, type Switches } from '../standIns/switches';
import { registerCleanup } from './cleanup';
import { createTestContext, type TestContext } from './testContext';

const USER_ID = 'test-user';

const EMPTY_VIEWS: NativeViews = {
  InsetsProvider: () => null,
  Gradient: () => null,
  DatePicker: () => null,
};

interface TestScopeOptions extends JournalSeed {
  switches?: Partial<Switches>;
}

export interface TestScope extends JournalScope {
  services: TestContext['services'];
  accountsServer: TestContext['accountsServer'];
  setSwitches(changes: Partial<Switches>): void;
}

/** Returns the scope that a workflow takes. Each call is another phone. */
export async function createTestScope(
  options: TestScopeOptions = {},
): Promise<TestScope> {
  const { services, switches, accountsServer } = await createTestContext(
    EMPTY_VIEWS,
    options.switches,
  );
  // `openJournal` allows one open journal a process, and a test may need two.
  const databaseName = getJournalDatabaseName(USER_ID);
  const database = await openJournalDatabase(services.database, databaseName);
  registerCleanup(() => {
    // A hanging statement would keep the database from closing.
    switches.setValues(DEFAULT_SWITCHES);
    return database.destroy();
  });
  await seedJournal(database, services, options);
  services.database.statementLog.length = 0;

  return {
    database,
    databaseName,
    fileDirectory: `${services.files.documentDirectory}/users/${USER_ID}`,
    services,
    accountsServer,
    setSwitches: switches.setValues,
  };
}
