import { format } from 'node:util';
import { configureGlobal } from 'fast-check';
import { runCleanups } from '../cleanup';
import { setTimeZone } from '../timeZone';

const DEFAULT_SEED = 20270324;

// The app's queries run on a real database, so they can settle whenever a test
// awaits, which React reports with this message.
const ACT_WARNING_PATTERN =
  /not wrapped in act\(|not configured to support act/;

const consoleErrors: string[] = [];

configureGlobal({ seed: Number(process.env.FAST_CHECK_SEED ?? DEFAULT_SEED) });
setTimeZone('UTC');

console.error = (...values: unknown[]) => {
  const message = format(...values);
  if (!ACT_WARNING_PATTERN.test(message)) {
    consoleErrors.push(message);
  }
};

afterEach(async () => {
  await runCleanups();
  setTimeZone('UTC');
  const messages = consoleErrors.splice(0);
  if (messages.length > 0) {
    throw new Error(`console.error was called:\n${messages.join('\n\n')}`);
  }
});
