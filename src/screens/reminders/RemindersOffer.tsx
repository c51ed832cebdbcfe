import type { ReactNode } from 'react';

export function RemindersOffer(): ReactNode {
  return null;
}
