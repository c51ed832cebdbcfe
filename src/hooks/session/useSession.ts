import { useAppSelector } from '../../store/hooks';
import type { ActiveSession } from '../../store/sessionSlice';

/** For screens that are reachable only while signed in. */
export function useSession(): ActiveSession {
  const session = useAppSelector(state => state.session);
  if (session.status !== 'signedIn') {
    throw new Error(`useSession was called with status ${session.status}`);
  }
  return session;
}
