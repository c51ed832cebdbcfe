import { CompiledQuery } from 'kysely';
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import type { Session } from '../../src/services/accounts/AccountsApi';
import type { SqlResult, SqlValue } from '../../src/services/database';
import { deleteJournal } from '../../src/workflows/journal';
import { seedJournal } from '../sampleData/seedJournal';
import { seedSession } from '../sampleData/seedSession';
import { connectToSignedInJournal } from '../standIns/signedInJournal';
import type { Switches } from '../standIns/switches';
import { phoneElement } from './elements';
import { getNavigationContainer } from './phone/navigationContainer';
import { expandSeed, type PreviewSeed } from './previewSeed';
import { switches } from './previewSwitches';
import type { PreviewServices } from './services/previewServices';

/** What the control panel and the browser tests can do to the phone. */
export interface PreviewControl {
  services: PreviewServices;
  setSwitches(changes: Partial<Switches>): void;
  /** Starts the app. A running app is ended first. */
  launchApp(): void;
  /** Whether a navigator has replaced the launch screen. */
  isLaunched(): boolean;
  /** Ends the app, stores `session` and replaces its user's journal. */
  seedPhone(session: Session, seed: PreviewSeed): Promise<void>;
  /** Runs `sql` on the open journal. A write refreshes no screen. */
  executeSql(sql: string, parameters?: SqlValue[]): Promise<SqlResult['rows']>;
  navigate(routeName: string, params?: object): void;
}

declare global {
  interface Window {
    salejot: PreviewControl;
  }
}

export function createPreviewControl(
  services: PreviewServices,
): PreviewControl {
  const root = createRoot(phoneElement);
  const journal = connectToSignedInJournal(services);

  function endApp(): void {
    flushSync(() => root.render(null));
  }

  return {
    services,
    setSwitches: switches.setValues,
    launchApp() {
      endApp();
      flushSync(() => root.render(<App services={services} />));
    },
    isLaunched: () => getNavigationContainer() !== undefined,
    async seedPhone(session, seed) {
      endApp();
      await deleteJournal(services, session.user.id);
      const journalSeed = expandSeed(seed, services.clock.getNow());
      await seedSession(services, switches, session, database =>
        seedJournal(database, services, journalSeed),
      );
    },
    async executeSql(sql, parameters) {
      const { rows } = await journal.executeQuery<Record<string, SqlValue>>(
        CompiledQuery.raw(sql, parameters),
      );
      return rows;
    },
    navigate: (routeName, params) =>
      getNavigationContainer()?.navigate(routeName, params),
  };
}
