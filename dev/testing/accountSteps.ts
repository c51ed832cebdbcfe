import { screen, waitFor } from '@testing-library/react-native';
import type { Credentials } from '../../src/domain/account/fieldRules';
import type { ReceivedRequest, Route } from '../fakeAccountsServerRoutes';
import type { RenderedApp } from './renderApp';
import { fillField, pressButton } from './userActions';

export const SECOND_LOGIN: Credentials = {
  email: 'second@example.com',
  password: 'a long password',
};

export function signUp(credentials: Credentials): Promise<void> {
  return submitCredentials('Create account', credentials);
}

export function signIn(credentials: Credentials): Promise<void> {
  return submitCredentials('Sign in', credentials);
}

/** Starts on Welcome, and does not wait for the server's response. */
async function submitCredentials(
  buttonName: string,
  { email, password }: Credentials,
): Promise<void> {
  await pressButton(buttonName);
  fillField('E-mail', email);
  fillField('Password', password);
  await pressButton(buttonName);
}

export async function openSignOutDialog(app: RenderedApp): Promise<void> {
  app.navigate('Tabs', { screen: 'Settings' });
  await pressButton('Sign out');
}

export async function signOut(app: RenderedApp): Promise<void> {
  await openSignOutDialog(app);
  await pressButton('Sign out');
  await expectWelcome();
}

export async function expectWelcome(): Promise<void> {
  await screen.findByRole('heading', { name: 'Know what you really made' });
}

export async function expectSetup(): Promise<void> {
  await screen.findByRole('heading', { name: 'Set up your business' });
}

/** Starts on Setup, and ends on the empty Home. */
export async function finishSetup(businessName = 'Corner Café'): Promise<void> {
  await expectSetup();
  fillField('Business name', businessName);
  await pressButton('Finish setup');
  await screen.findByText('Log your first sale or cost');
}

export async function expectOpenJournal(): Promise<void> {
  await screen.findByRole('tab', { name: 'Home' });
}

export function expectSocketCount(
  app: RenderedApp,
  expectedCount: number,
): Promise<void> {
  return waitFor(() =>
    expect(app.accountsServer.countSockets()).toBe(expectedCount),
  );
}

export function listRequests(
  app: RenderedApp,
  route: Route,
): ReceivedRequest[] {
  return app.accountsServer.requests.filter(request => request.route === route);
}
