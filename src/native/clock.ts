import type { Clock } from '../services/device';

export const clock: Clock = {
  getNow: () => new Date(),
};
