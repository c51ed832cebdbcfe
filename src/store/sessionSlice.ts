import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '../services/accounts/AccountsApi';

export interface ActiveSession {
  user: User;
  /** `stored`: read from the keystore at launch. */
  origin: 'signUp' | 'signIn' | 'stored';
}

type SessionState =
  | { status: 'restoring' }
  | { status: 'signedOut' }
  | ({ status: 'signedIn' } & ActiveSession);

export const sessionSlice = createSlice({
  name: 'session',
  initialState: (): SessionState => ({ status: 'restoring' }),
  reducers: {
    sessionStarted: (
      _,
      action: PayloadAction<ActiveSession>,
    ): SessionState => ({ status: 'signedIn', ...action.payload }),
    sessionEnded: (): SessionState => ({ status: 'signedOut' }),
  },
});

export const { sessionStarted, sessionEnded } = sessionSlice.actions;
