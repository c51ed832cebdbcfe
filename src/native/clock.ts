import type { Clock } from '../services/device';

export const clock: Clock = {
  // eslint-disable-next-line no-restricted-syntax -- This is the Clock service.
  getNow: () => new Date(),
};
