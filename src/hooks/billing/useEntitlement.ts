import type { UseQueryResult } from '@tanstack/react-query';
import { getEntitlement } from '../../db/entitlement/entitlement';
import {
  type Entitlement,
  FREE_ENTITLEMENT,
  isProActive,
} from '../../domain/entitlement';
import { useJournalQuery } from '../journal/useJournalQuery';
import { useClockValue } from '../locale/useClockValue';

export function useEntitlement(): UseQueryResult<Entitlement> {
  return useJournalQuery(['entitlement'], ({ database }) =>
    getEntitlement(database),
  );
}

export function useIsPro(): boolean {
  const { data: entitlement = FREE_ENTITLEMENT } = useEntitlement();
  return useClockValue(now => isProActive(entitlement, now));
}
