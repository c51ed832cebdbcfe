import type { BrowserContext, ConsoleMessage } from '@playwright/test';
import { API_URL } from './environment';

/** Appends the console errors and uncaught errors of `context` to `errors`. */
export function collectConsoleErrors(
  context: BrowserContext,
  errors: string[],
) {
  context.on('weberror', webError => {
    const { stack, message } = webError.error();
    errors.push(stack || message);
  });
  context.on('console', message => {
    if (message.type() === 'error' && !isApiFailureLog(message)) {
      errors.push(message.text());
    }
  });
}

/** Chromium itself logs each refused request, even one that the app handles. */
function isApiFailureLog(message: ConsoleMessage): boolean {
  const text = message.text();
  return (
    text.startsWith(`WebSocket connection to 'ws://${new URL(API_URL).host}`) ||
    (text.startsWith('Failed to load resource') &&
      message.location().url.startsWith(API_URL))
  );
}
