import { createAccountEvents } from '../../src/services/accounts/createAccountEvents';
import { createAccountsApi } from '../../src/services/accounts/createAccountsApi';
import type { NativeViews } from '../../src/services/nativeViews';
import type { Services } from '../../src/services/Services';
import {
  type FakeAccountsServer,
  startFakeAccountsServer,
} from '../fakeAccountsServer';
import { TEST_NOW } from '../sampleData/factories';
import type { StandIns } from '../standIns/standIns';
import {
  createSwitchStore,
  type Switches,
  type SwitchStore,
} from '../standIns/switches';
import { registerCleanup } from './cleanup';
import { createMemoryStandIns } from './testDatabase';

export interface TestContext {
  services: Services & StandIns;
  switches: SwitchStore;
  accountsServer: FakeAccountsServer;
}

/** Builds stand-ins, and real accounts clients that talk to a fake server. */
export async function createTestContext(
  nativeViews: NativeViews,
  initialSwitches: Partial<Switches> = {},
): Promise<TestContext> {
  const switches = createSwitchStore({ now: TEST_NOW, ...initialSwitches });
  const accountsServer = await startFakeAccountsServer();
  const services = {
    ...(await createMemoryStandIns(switches)),
    accountEvents: createAccountEvents(accountsServer.baseUrl),
    accountsApi: createAccountsApi(accountsServer.baseUrl, {
      createFilePart: async ({ uri, name, type }) =>
        new File([uri], name, { type, lastModified: 0 }),
    }),
    nativeViews,
  };
  registerCleanup(async () => {
    services.accountEvents.disconnect();
    await accountsServer.stop();
  });
  return { services, switches, accountsServer };
}
