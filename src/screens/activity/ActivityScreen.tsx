import type { ReactNode } from 'react';
import { BackHeader } from '../../components/layout/BackHeader';
import { Screen } from '../../components/layout/Screen';

export function ActivityScreen(): ReactNode {
  return (
    <Screen>
      <BackHeader />
    </Screen>
  );
}
