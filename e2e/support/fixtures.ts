import { expect, test as base } from '@playwright/test';
import type { Credentials } from '../../src/domain/account/fieldRules';
import { buildCredentials, requestSession } from './accounts';
import { collectConsoleErrors } from './consoleErrors';
import { type LaunchOptions, Phone } from './phone';
import { captureVariants } from './screenshots';

interface OpenAppOptions extends LaunchOptions {
  /** If false, the account exists on the server and the phone holds nothing. */
  isSignedIn?: boolean;
}

interface Fixtures {
  /** The test fails unless this is empty when it ends. */
  consoleErrors: string[];
  /** Those of the account that `openApp` creates. */
  credentials: Credentials;
  /** Signs up, and opens the app in `page` with a profile and no entries. */
  openApp(options?: OpenAppOptions): Promise<Phone>;
  /** Opens another browser, signed in to the account that `openApp` created. */
  openSecondPhone(options?: LaunchOptions): Promise<Phone>;
  /** Saves `page` in each variant under build/screenshots, and runs axe. */
  captureScreen(name: string): Promise<void>;
}

export { expect };

export const test = base.extend<Fixtures>({
  consoleErrors: [
    async ({ context }, provide) => {
      const errors: string[] = [];
      collectConsoleErrors(context, errors);
      await provide(errors);
      expect(errors, 'console errors').toEqual([]);
    },
    { auto: true },
  ],

  credentials: ({}, provide) => provide(buildCredentials()),

  openApp: ({ page, request, credentials }, provide) =>
    provide(async ({ isSignedIn = true, ...options } = {}) => {
      const session = await requestSession(
        request,
        '/auth/signup',
        credentials,
      );
      const phone = new Phone(page);
      await phone.launch(isSignedIn ? session : null, options);
      return phone;
    }),

  async openSecondPhone(
    { browser, request, credentials, consoleErrors },
    provide,
  ) {
    const context = await browser.newContext();
    collectConsoleErrors(context, consoleErrors);
    await provide(async (options = {}) => {
      const session = await requestSession(request, '/auth/login', credentials);
      const phone = new Phone(await context.newPage());
      await phone.launch(session, options);
      return phone;
    });
    await context.close();
  },

  captureScreen: ({ page }, provide) =>
    provide(name => captureVariants(page, name)),
});
