import openApi from '../../../server/openapi.json';
import {
  MAX_FEEDBACK_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  validateCurrentPassword,
  validateEmail,
  validateFeedbackMessage,
  validateNewPassword,
} from './fieldRules';

const { FeedbackRequest, SignupRequest } = openApi.components.schemas;

describe('validateEmail', () => {
  test.each([
    ['owner@example.com', undefined],
    [' Owner+stall@shop.example.com ', undefined],
    ['  ', 'emailRequired'],
    ['owner', 'emailMalformed'],
    ['owner@example', 'emailMalformed'],
    ['the owner@example.com', 'emailMalformed'],
    ['owner@@example.com', 'emailMalformed'],
  ])('%j gives %s', (email, expected) => {
    expect(validateEmail(email)).toBe(expected);
  });

  test("has the server's length limit", () => {
    const { maxLength } = SignupRequest.properties.email;
    const longestEmail = '@example.com'.padStart(maxLength, 'a');

    expect(validateEmail(longestEmail)).toBeUndefined();
    expect(validateEmail(`a${longestEmail}`)).toBe('emailMalformed');
  });
});

describe('validateNewPassword', () => {
  test.each([
    [7, 'passwordTooShort'],
    [8, undefined],
    [128, undefined],
    [129, 'passwordTooLong'],
  ])('%i code points give %s', (length, expected) => {
    expect(validateNewPassword('🍞'.repeat(length))).toBe(expected);
  });

  test("has the server's length limits", () => {
    expect(SignupRequest.properties.password).toMatchObject({
      minLength: MIN_PASSWORD_LENGTH,
      maxLength: MAX_PASSWORD_LENGTH,
    });
  });
});

describe('validateCurrentPassword', () => {
  test.each([
    ['', 'passwordRequired'],
    ['short', undefined],
  ])('%j gives %s', (password, expected) => {
    expect(validateCurrentPassword(password)).toBe(expected);
  });
});

describe('validateFeedbackMessage', () => {
  test.each([
    [0, 'messageRequired'],
    [5000, undefined],
    [5001, 'messageTooLong'],
  ])('%i characters between white space give %s', (length, expected) => {
    expect(validateFeedbackMessage(` ${'a'.repeat(length)}\n`)).toBe(expected);
  });

  test("has the server's length limit", () => {
    const { maxLength } = FeedbackRequest.properties.message;

    expect(MAX_FEEDBACK_LENGTH).toBe(maxLength);
  });
});
