import path from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';
import which from 'which';
import {
  API_URL,
  BUILD_DIRECTORY,
  PREVIEW_URL,
  PROJECT_DIRECTORY,
  SERVER_ENVIRONMENT,
} from './environment';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const serverOptions = {
  cwd: PROJECT_DIRECTORY,
  env: SERVER_ENVIRONMENT,
  timeout: 300_000,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
} as const;

export const sharedConfig: PlaywrightTestConfig = {
  outputDir: path.join(BUILD_DIRECTORY, 'test-results'),
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-quic',
        '--disable-sync',
        // No host name resolves, so nothing leaves the machine.
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      ],
    },
  },
  webServer: [
    {
      ...serverOptions,
      name: 'API',
      command: 'npm run dev:server',
      url: `${API_URL}/health`,
    },
    {
      ...serverOptions,
      name: 'Preview',
      command: 'npx vite build --logLevel error && npx vite preview',
      url: PREVIEW_URL,
    },
  ],
};

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    CHROMIUM_NAMES.map(name => which.sync(name, { nothrow: true })).find(
      Boolean,
    );
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH: install it or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}
