import type { Unsubscribe } from '../emitter';
import type { Schemas } from './schemas';

export type User = Schemas['User'];
export type Session = Schemas['SessionResponse'];

/** The shape in which React Native's `FormData` takes a file. */
export interface UploadFile {
  uri: string;
  name: string;
  type: string;
}

/** Every request rejects with an `AccountsApiError`. */
export interface AccountsApi {
  /** Sets the bearer token of later requests. */
  setSessionToken(token: string | null): void;
  /** Fires when the server answers the current session token with 401. */
  onUnauthorized(listener: () => void): Unsubscribe;

  signUp(body: Schemas['SignupRequest']): Promise<Session>;
  logIn(body: Schemas['LoginRequest']): Promise<Session>;
  logOut(): Promise<void>;
  requestPasswordReset(body: Schemas['PasswordResetRequest']): Promise<void>;

  getAccount(): Promise<User>;
  changeEmail(body: Schemas['ChangeEmailRequest']): Promise<User>;
  changePassword(body: Schemas['ChangePasswordRequest']): Promise<void>;
  updatePlan(body: Schemas['UpdatePlanRequest']): Promise<User>;
  deleteAccount(body: Schemas['DeleteAccountRequest']): Promise<void>;

  sendFeedback(message: string, attachment: UploadFile | null): Promise<void>;
}
