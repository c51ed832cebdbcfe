import { AxiosError } from 'axios';
import type { Schemas } from './schemas';

type FailureCode =
  | Schemas['ErrorCode']
  | 'timeout'
  | 'network_error'
  /** The response is not the API's, such as a proxy's error page. */
  | 'unexpected_response';

interface FailureDetails {
  /** With `validation_failed`: the keys of the refused body fields. */
  fieldNames?: string[];
  /** With `rate_limited`: the value of the `Retry-After` header. */
  retryAfterSeconds?: number;
}

/** Holds no reference to the request, which contains a token or password. */
export class AccountsApiError extends Error {
  readonly code: FailureCode;
  readonly details: FailureDetails;

  constructor(code: FailureCode, details: FailureDetails = {}) {
    super(`Accounts API request failed with code ${code}`);
    this.name = 'AccountsApiError';
    this.code = code;
    this.details = details;
  }
}

export function convertAxiosError({
  code,
  response,
}: AxiosError<Partial<Schemas['ErrorResponse']> | null>): AccountsApiError {
  if (!response) {
    return new AccountsApiError(
      code === AxiosError.ETIMEDOUT ? 'timeout' : 'network_error',
    );
  }
  return new AccountsApiError(response.data?.code ?? 'unexpected_response', {
    fieldNames: Object.keys(response.data?.fields ?? {}),
    retryAfterSeconds: Number(response.headers['retry-after']) || undefined,
  });
}
