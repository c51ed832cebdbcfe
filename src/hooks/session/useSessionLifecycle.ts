import { useEffect } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/sessionSlice';
import { restoreSession } from '../../workflows/session/startSession';
import {
  watchAccount,
  watchRevocations,
} from '../../workflows/session/watchAccount';
import { useSessionScope } from './useSessionScope';

/** Restores the stored session and keeps it in sync with the server. */
export function useSessionLifecycle(): void {
  const scope = useSessionScope();
  const userId = useAppSelector(state => selectUser(state)?.id);

  useEffect(() => {
    void restoreSession(scope);
    return watchRevocations(scope);
  }, [scope]);

  useEffect(() => (userId ? watchAccount(scope) : undefined), [scope, userId]);
}
