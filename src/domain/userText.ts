// SQLite on the phone cuts text at a NUL, and the others print as boxes.
const CONTROL_CHARACTERS = /(?!\s)\p{Cc}/gu;
/** Any run of white space but a single space, which needs no replacement. */
const IRREGULAR_WHITE_SPACE = /\s{2,}|[^\S ]/g;

/** Trims, removes control characters and collapses white space. */
export function cleanSingleLineText(text: string): string {
  return text
    .replace(CONTROL_CHARACTERS, '')
    .replace(IRREGULAR_WHITE_SPACE, ' ')
    .trim();
}

/** Trims, removes control characters and makes every line break `\n`. */
export function cleanMultilineText(text: string): string {
  return text.replace(CONTROL_CHARACTERS, '').replace(/\r\n?/g, '\n').trim();
}

/** Counts code points, as SQLite's `length` does. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Keeps the first `maxLength` code points, so no surrogate pair is split. */
export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('').trimEnd();
}

export type TextError = 'required' | 'tooLong';

/** Returns the error of a cleaned optional text, or undefined if it is valid. */
export function validateOptionalText(
  text: string,
  maxLength: number,
): 'tooLong' | undefined {
  // `length` is an upper bound of the count, and needs no iteration.
  const isTooLong =
    text.length > maxLength && countCharacters(text) > maxLength;
  return isTooLong ? 'tooLong' : undefined;
}

/** Returns the error of a cleaned required text, or undefined if it is valid. */
export function validateRequiredText(
  text: string,
  maxLength: number,
): TextError | undefined {
  return text === '' ? 'required' : validateOptionalText(text, maxLength);
}
