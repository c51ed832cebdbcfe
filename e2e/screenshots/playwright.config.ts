import { defineConfig } from '@playwright/test';
import { sharedConfig } from '../support/sharedConfig';

export default defineConfig(sharedConfig, {
  testMatch: '*.screenshots.ts',
  // One test captures several states, each in every variant.
  timeout: 300_000,
  use: { deviceScaleFactor: 2 },
});
