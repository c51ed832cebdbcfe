import type { Credentials } from '../../domain/account/fieldRules';
import { changeEmail } from '../../workflows/account/changeEmail';
import { deleteAccount } from '../../workflows/account/deleteAccount';
import {
  type FeedbackImage,
  sendFeedback,
} from '../../workflows/account/feedback';
import { useSession } from '../session/useSession';
import { useSessionScope } from '../session/useSessionScope';

/** The requests of a signed-in user. Each rejects as `AccountsApi` does. */
interface AccountActions {
  changeEmail(credentials: Credentials): Promise<void>;
  changePassword(currentPassword: string, newPassword: string): Promise<void>;
  deleteAccount(password: string): Promise<void>;
  sendFeedback(message: string, image: FeedbackImage | null): Promise<void>;
}

export function useAccountActions(): AccountActions {
  const scope = useSessionScope();
  const { services } = scope;
  const { user } = useSession();
  return {
    changeEmail: credentials => changeEmail(scope, credentials),
    changePassword: (currentPassword, newPassword) =>
      services.accountsApi.changePassword({ currentPassword, newPassword }),
    deleteAccount: password => deleteAccount(scope, user.id, password),
    sendFeedback: (message, image) => sendFeedback(services, message, image),
  };
}
