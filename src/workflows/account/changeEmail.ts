import type { Credentials } from '../../domain/account/fieldRules';
import { saveUser } from '../session/saveUser';
import type { SessionScope } from '../session/sessionScope';

/** `credentials` holds the new address and the current password. */
export async function changeEmail(
  scope: SessionScope,
  credentials: Credentials,
): Promise<void> {
  const user = await scope.services.accountsApi.changeEmail(credentials);
  await saveUser(scope, user);
}
