import type { NavigationProp } from '@react-navigation/native';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../src/App';
import type { JournalDatabase } from '../../src/db/schema';
import type { StackParamList } from '../../src/navigation/routes';
import { LaunchScreen } from '../../src/screens/launch/LaunchScreen';
import type { User } from '../../src/services/accounts/AccountsApi';
import type { Services } from '../../src/services/Services';
import { type JournalSeed, seedJournal } from '../sampleData/seedJournal';
import { seedSession } from '../sampleData/seedSession';
import { pressBackButton } from '../standIns/backButton';
import { connectToSignedInJournal } from '../standIns/signedInJournal';
import { DEFAULT_SWITCHES, type Switches } from '../standIns/switches';
import { TEST_LOGIN } from '../testLogin';
import { registerCleanup } from './cleanup';
import { createTestContext, type TestContext } from './testContext';
import { TEST_VIEWS } from './testViews';

export interface RenderAppOptions extends JournalSeed {
  /** If false, the user exists on the server and the phone holds nothing. */
  isSignedIn?: boolean;
  switches?: Partial<Switches>;
  services?: Partial<Services>;
  /** Adds to the journal, after the profile and the entries. */
  seed?(database: JournalDatabase): Promise<unknown>;
  /** Changes the stand-ins before the first render. */
  beforeLaunch?(app: RenderedApp): unknown;
  /** If false, `renderApp` returns while the launch screen shows. */
  waitsForLaunch?: boolean;
}

export interface RenderedApp extends Omit<TestContext, 'switches'> {
  user: User & { password: string };
  /** The journal that the app has open. A write to it refreshes no screen. */
  database: JournalDatabase;
  setSwitches(changes: Partial<Switches>): void;
  navigate<Name extends keyof StackParamList>(
    name: Name,
    params?: StackParamList[Name],
  ): void;
  pressBackButton(): void;
  /** Ends the app and starts it again on the same phone. */
  relaunch(): Promise<void>;
}

/** Renders the whole app, by default signed in with a profile and no entries. */
export async function renderApp(
  options: RenderAppOptions = {},
): Promise<RenderedApp> {
  const { isSignedIn = true, waitsForLaunch = true } = options;
  const context = await createTestContext(TEST_VIEWS, options.switches);
  const { services, switches, accountsServer } = context;
  const session = accountsServer.createUser(TEST_LOGIN);

  if (isSignedIn) {
    await seedSession(services, switches, session, async database => {
      await seedJournal(database, services, options);
      await options.seed?.(database);
    });
    services.database.statementLog.length = 0;
  }
  Object.assign(services, options.services);
  // A hanging statement would keep the journal open into the next test.
  registerCleanup(() => switches.setValues(DEFAULT_SWITCHES));

  async function launchApp(): Promise<void> {
    registerCleanup(render(<App services={services} />).unmount);
    if (waitsForLaunch) {
      await waitFor(assertLaunched);
    }
  }

  const app: RenderedApp = {
    services,
    accountsServer,
    user: { ...session.user, password: TEST_LOGIN.password },
    database: connectToSignedInJournal(services),
    setSwitches: changes => act(() => switches.setValues(changes)),
    navigate: (name: string, params?: object) =>
      act(() => getNavigation().navigate(name, params)),
    pressBackButton: () => act(pressBackButton),
    relaunch() {
      screen.unmount();
      return launchApp();
    },
  };
  await options.beforeLaunch?.(app);
  await launchApp();
  return app;
}

function assertLaunched(): void {
  if (screen.UNSAFE_queryByType(LaunchScreen) !== null) {
    throw new Error('The app did not leave the launch screen');
  }
}

/** Returns the `navigation` prop of the first screen of the stack. */
function getNavigation(): NavigationProp<Record<string, object | undefined>> {
  const [firstScreen] = screen.UNSAFE_root.findAll(
    (node: { props: object }) =>
      'route' in node.props && 'navigation' in node.props,
    { deep: false },
  );
  return firstScreen?.props.navigation;
}
