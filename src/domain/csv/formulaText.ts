// Both patterns include leading apostrophes, so that escaping is reversible
// for a text such as `'=1` too.
const FORMULA_START = /^'*[=+\-@＝＋－＠]/;
const ESCAPE_PREFIX = /^'(?='*[=+\-@＝＋－＠])/;

/** Prefixes an apostrophe to text that a spreadsheet would run as a formula. */
export function escapeFormulaText(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

export function unescapeFormulaText(text: string): string {
  return text.replace(ESCAPE_PREFIX, '');
}
