import { FORM_ERROR } from 'final-form';
import type { TFunction } from 'i18next';
import type { AccountsApiError } from '../../../services/accounts/AccountsApiError';

/** Returns the message for a failed request, keyed by field or `FORM_ERROR`. */
export function describeFailure(
  { code, details }: AccountsApiError,
  t: TFunction,
): Record<string, string> {
  if (details.fieldNames?.includes('email')) {
    return { email: t('account.fieldErrors.emailMalformed') };
  }
  switch (code) {
    case 'email_taken':
      return { email: t('account.fieldErrors.emailTaken') };
    case 'invalid_credentials':
      return { password: t('account.fieldErrors.credentialsWrong') };
    case 'wrong_password':
      return { password: t('account.fieldErrors.passwordWrong') };
    case 'rate_limited':
      return { [FORM_ERROR]: describeRateLimit(t, details.retryAfterSeconds) };
    case 'timeout':
      return { [FORM_ERROR]: t('account.request.timeout') };
    case 'network_error':
      return { [FORM_ERROR]: t('account.request.unreachable') };
    default:
      return { [FORM_ERROR]: t('account.request.failed') };
  }
}

/** Rounds up, so that a retry at the stated time is accepted. */
function describeRateLimit(t: TFunction, retryAfterSeconds = 60): string {
  const minuteCount = Math.ceil(retryAfterSeconds / 60);
  const hourCount = Math.ceil(minuteCount / 60);
  return hourCount > 1
    ? t('account.request.rateLimitedHours', { count: hourCount })
    : t('account.request.rateLimitedMinutes', { count: minuteCount });
}
