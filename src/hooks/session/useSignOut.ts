import { signOut } from '../../workflows/session/endSession';
import { useSessionScope } from './useSessionScope';

/** The returned function works offline, keeps the journal and never rejects. */
export function useSignOut(): () => Promise<void> {
  const scope = useSessionScope();
  return () => signOut(scope);
}
