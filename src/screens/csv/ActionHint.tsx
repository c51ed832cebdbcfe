import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';

/** A note above a step's button, such as the reason that it is disabled. */
export function ActionHint({ children }: { children: string }): ReactNode {
  return (
    <AppText
      variant="caption"
      color="textSecondary"
      align="center"
      numberOfLines={3}>
      {children}
    </AppText>
  );
}
