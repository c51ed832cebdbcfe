// SQLite on the phone cuts text at a NUL, and the others print as boxes.
const CONTROL_CHARACTERS = /(?!\s)\p{Cc}/gu;

/** Trims, removes control characters and collapses white space. */
export function cleanSingleLineText(text: string): string {
  return text.replace(CONTROL_CHARACTERS, '').replace(/\s+/g, ' ').trim();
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
