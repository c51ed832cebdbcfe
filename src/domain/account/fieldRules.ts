import { cleanMultilineText, countCharacters } from '../userText';

// The server's limits. A test compares them with server/openapi.json.
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const MAX_FEEDBACK_LENGTH = 5000;
const MAX_EMAIL_LENGTH = 254;

/** Catches typing errors only. The server validates the full syntax. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

export interface Credentials {
  email: string;
  password: string;
}

type FieldError =
  | 'emailRequired'
  | 'emailMalformed'
  | 'passwordRequired'
  | 'passwordTooShort'
  | 'passwordTooLong'
  | 'messageRequired'
  | 'messageTooLong';

export type FieldValidator = (text: string) => FieldError | undefined;

export function validateEmail(text: string): FieldError | undefined {
  const email = text.trim();
  if (email === '') {
    return 'emailRequired';
  }
  const isValid = email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email);
  return isValid ? undefined : 'emailMalformed';
}

export function validateCurrentPassword(
  password: string,
): FieldError | undefined {
  if (password === '') {
    return 'passwordRequired';
  }
  const isTooLong = countCharacters(password) > MAX_PASSWORD_LENGTH;
  return isTooLong ? 'passwordTooLong' : undefined;
}

export function validateNewPassword(password: string): FieldError | undefined {
  return countCharacters(password) < MIN_PASSWORD_LENGTH
    ? 'passwordTooShort'
    : validateCurrentPassword(password);
}

export function validateFeedbackMessage(text: string): FieldError | undefined {
  const characterCount = countCharacters(cleanMultilineText(text));
  if (characterCount === 0) {
    return 'messageRequired';
  }
  return characterCount > MAX_FEEDBACK_LENGTH ? 'messageTooLong' : undefined;
}
