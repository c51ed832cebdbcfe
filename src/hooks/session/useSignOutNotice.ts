import { useAppSelector } from '../../store/hooks';
import {
  selectSignOutNotice,
  type SignOutNotice,
} from '../../store/sessionSlice';
import { endSession } from '../../workflows/session/endSession';
import { restoreSession } from '../../workflows/session/startSession';
import { useSessionScope } from './useSessionScope';

export interface RetryableNotice extends SignOutNotice {
  /** Repeats the keystore operation that failed. */
  retryOperation?(): Promise<void>;
}

export function useSignOutNotice(): RetryableNotice | undefined {
  const scope = useSessionScope();
  const notice = useAppSelector(selectSignOutNotice);
  switch (notice?.reason) {
    case 'keystore_read_failed':
      return { ...notice, retryOperation: () => restoreSession(scope) };
    case 'keystore_removal_failed':
      return { ...notice, retryOperation: () => endSession(scope) };
    default:
      return notice;
  }
}
