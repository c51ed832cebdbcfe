import type { PropsWithChildren, ReactNode } from 'react';

export function AppLock({ children }: PropsWithChildren): ReactNode {
  return children;
}
