import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RevocationReason } from '../services/accounts/AccountEvents';
import type { User } from '../services/accounts/AccountsApi';

export interface ActiveSession {
  user: User;
  /** `stored`: read from the keystore at launch. */
  origin: 'signUp' | 'signIn' | 'stored';
}

/** What the Welcome screen explains about the end of the last session. */
export interface SignOutNotice {
  reason:
    | RevocationReason
    | 'journal_deleted'
    | 'journal_deletion_failed'
    | 'keystore_read_failed'
    | 'keystore_removal_failed';
  /** Set if the user is expected to sign in again with this address. */
  email?: string;
}

type SessionState =
  | { status: 'restoring' }
  | { status: 'signedOut'; notice?: SignOutNotice }
  | ({ status: 'signedIn' } & ActiveSession);

export const sessionSlice = createSlice({
  name: 'session',
  initialState: (): SessionState => ({ status: 'restoring' }),
  reducers: {
    sessionStarted: (
      _,
      action: PayloadAction<ActiveSession>,
    ): SessionState => ({ status: 'signedIn', ...action.payload }),
    sessionEnded: (
      _,
      action: PayloadAction<SignOutNotice | undefined>,
    ): SessionState => ({ status: 'signedOut', notice: action.payload }),
    userUpdated(state, { payload: user }: PayloadAction<User>) {
      // A response can arrive after its user has signed out.
      if (state.status === 'signedIn' && state.user.id === user.id) {
        Object.assign(state.user, user);
      }
    },
  },
  selectors: {
    selectUser: state => (state.status === 'signedIn' ? state.user : undefined),
    selectSignOutNotice: state =>
      state.status === 'signedOut' ? state.notice : undefined,
  },
});

export const { sessionStarted, sessionEnded, userUpdated } =
  sessionSlice.actions;
export const { selectUser, selectSignOutNotice } = sessionSlice.selectors;
