import { FORM_ERROR } from 'final-form';
import { i18n } from '../../../i18n/i18n';
import { AccountsApiError } from '../../../services/accounts/AccountsApiError';
import { describeFailure } from './describeFailure';

function getMessages(code, details) {
  return describeFailure(new AccountsApiError(code, details), i18n.t);
}

test.each([
  [undefined, 'in a minute'],
  [1, 'in a minute'],
  [61, 'in 2 minutes'],
  [3600, 'in 60 minutes'],
  [3601, 'in 2 hours'],
  [86_400, 'in 24 hours'],
])('Retry-After %s reads "%s"', (retryAfterSeconds, expected) => {
  const messages = getMessages('rate_limited', { retryAfterSeconds });

  expect(messages[FORM_ERROR]).toContain(expected);
});

test('an address that only the server refuses is a field error', () => {
  expect(getMessages('validation_failed', { fieldNames: ['email'] })).toEqual({
    email: "That doesn't look like an e-mail address.",
  });
});

test('a timeout asks for a retry', () => {
  expect(getMessages('timeout')[FORM_ERROR]).toMatch(/too long.*try again/);
});
