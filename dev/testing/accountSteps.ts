import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Credentials } from '../../src/domain/account/fieldRules';
import type { ReceivedRequest, Route } from '../fakeAccountsServerRoutes';
import type { RenderedApp } from './renderApp';

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export function fillFields(textByLabel: Record<string, string>): void {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
}

/** Starts on Welcome, and does not wait for the server's response. */
export async function signIn({ email, password }: Credentials): Promise<void> {
  await pressButton('Sign in');
  fillFields({ 'E-mail': email, Password: password });
  await pressButton('Sign in');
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
