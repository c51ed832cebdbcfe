import {
  evaluateAmountExpression,
  MAX_EXPRESSION_LENGTH,
  OPERATOR,
} from './amountExpression';
import { type AmountFormat, formatAmountInput } from './amountInput';

export const KEYPAD_ROWS = [
  ['1', '2', '3', 'backspace'],
  ['4', '5', '6', 'multiply'],
  ['7', '8', '9', 'add'],
  ['decimal', '0', '00', 'equals'],
] as const;

export type KeypadKey = (typeof KEYPAD_ROWS)[number][number];

const TRAILING_OPERATOR = /\s*[+×*]\s*$/;

/** Returns the amount field's text after a press of `key`. */
export function applyKeypadKey(
  text: string,
  key: KeypadKey,
  format: AmountFormat,
): string {
  switch (key) {
    case 'backspace':
      return TRAILING_OPERATOR.test(text)
        ? text.replace(TRAILING_OPERATOR, '')
        : text.slice(0, -1);
    case 'multiply':
      return appendOperator(text, '×');
    case 'add':
      return appendOperator(text, '+');
    case 'equals': {
      const result = evaluateAmountExpression(text, format);
      return 'error' in result
        ? text
        : formatAmountInput(result.amountMinor, format);
    }
    case 'decimal':
      return appendDecimalSeparator(text, format);
    default:
      return appendDigits(text, key);
  }
}

/** True for the keys that replace an amount that was filled in, not typed. */
export function isNumberKey(
  key: KeypadKey,
): key is Extract<KeypadKey, 'decimal' | `${number}`> {
  return key === 'decimal' || /^\d/.test(key);
}

function appendOperator(text: string, operator: string): string {
  return text === ''
    ? text
    : `${text.replace(TRAILING_OPERATOR, '')} ${operator} `;
}

function appendDecimalSeparator(
  text: string,
  { decimalSeparator }: AmountFormat,
): string {
  const operand = getLastOperand(text);
  if (/[.,]/.test(operand)) {
    return text;
  }
  return text + (operand === '' ? '0' : '') + decimalSeparator;
}

function appendDigits(text: string, digits: string): string {
  if (text.length + digits.length > MAX_EXPRESSION_LENGTH) {
    return text;
  }
  return (text + digits).replace(/(^|[+×*]\s*)0+(?=\d+$)/, '$1');
}

function getLastOperand(text: string): string {
  return text.split(OPERATOR).at(-1)?.trim() ?? '';
}
