import initSqlJs from 'sql.js';
import { openJournalDatabase } from '../../src/db/openJournalDatabase';
import type { JournalDatabase } from '../../src/db/schema';
import { TEST_NOW } from '../sampleData/factories';
import { type JournalSeed, seedJournal } from '../sampleData/seedJournal';
import { createMemoryByteStore } from '../standIns/byteStore';
import { createStandIns, type StandIns } from '../standIns/standIns';
import { createSwitchStore } from '../standIns/switches';
import { registerCleanup } from './cleanup';

export async function createMemoryStandIns(
  switches = createSwitchStore({ now: TEST_NOW }),
): Promise<StandIns> {
  return createStandIns(switches, {
    sqlJs: await initSqlJs(),
    byteStore: createMemoryByteStore(),
    itemStore: new Map(),
    isStatementLogEnabled: true,
  });
}

/** Returns a migrated journal, without a profile unless `seed` has one. */
export async function createTestDatabase(
  seed: JournalSeed = {},
): Promise<JournalDatabase> {
  const standIns = await createMemoryStandIns();
  const database = await openJournalDatabase(standIns.database, 'test.sqlite');
  registerCleanup(() => database.destroy());
  await seedJournal(database, standIns, { profile: null, ...seed });
  return database;
}
