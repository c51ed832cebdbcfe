import type { Schemas } from '../src/services/accounts/schemas';

const RETRY_AFTER_SECONDS = 300;

const ERROR_STATUSES: Record<Schemas['ErrorCode'], number> = {
  bad_request: 400,
  unauthorized: 401,
  invalid_credentials: 401,
  wrong_password: 403,
  not_found: 404,
  method_not_allowed: 405,
  email_taken: 409,
  payload_too_large: 413,
  validation_failed: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
};

/** An error response that a route handler can throw. */
export class ApiError extends Error {
  readonly status: number;
  readonly headers: Record<string, number>;
  readonly body: Schemas['ErrorResponse'];

  constructor(code: Schemas['ErrorCode']) {
    super(`Request refused with code ${code}`);
    this.status = ERROR_STATUSES[code];
    this.headers =
      code === 'rate_limited' ? { 'Retry-After': RETRY_AFTER_SECONDS } : {};
    this.body = { code, message: this.message };
  }
}
