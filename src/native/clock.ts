import type { Clock } from '../services/device';

/** React Native provides this global, but its types omit it. */
declare const performance: { now(): number };

export const clock: Clock = {
  // eslint-disable-next-line no-restricted-syntax -- This is the Clock service.
  getNow: () => new Date(),
  getMonotonicMs: () => performance.now(),
};
