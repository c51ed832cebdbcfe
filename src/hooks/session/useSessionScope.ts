import { useMemo } from 'react';
import { useStore } from 'react-redux';
import { useServices } from '../../services/ServicesContext';
import type { RootState } from '../../store/store';
import type { SessionScope } from '../../workflows/session/sessionScope';

export function useSessionScope(): SessionScope {
  const services = useServices();
  const store = useStore<RootState>();
  return useMemo(() => ({ services, store }), [services, store]);
}
