import { useSyncExternalStore } from 'react';
import type { LifecycleState } from '../../services/device';
import { useServices } from '../../services/ServicesContext';

export function useLifecycleState(): LifecycleState {
  const { appLifecycle } = useServices();
  return useSyncExternalStore(appLifecycle.onChange, appLifecycle.getState);
}
