import { cleanSingleLineText } from './userText';

const NON_ASCII = /[^ -~]/;
const LATIN_LETTER_WITH_ACCENTS = /([a-z])[\u0300-\u036f]+/g;

/** Characters that Unicode does not decompose into their plain forms. */
const PLAIN_FORMS: Record<string, string> = {
  '‘': "'",
  '’': "'",
  '‚': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  '„': '"',
  đ: 'd',
  ħ: 'h',
  ł: 'l',
  ø: 'o',
};
const CHARACTER_WITH_PLAIN_FORM = new RegExp(
  `[${Object.keys(PLAIN_FORMS).join('')}]`,
  'g',
);

/**
 * Returns the form in which stored text and queries are compared: without
 * case, Latin accents, character width, curly quotes or extra white space.
 * Marks on other scripts, such as Japanese voicing marks, are kept.
 */
export function normalizeSearchText(text: string): string {
  const line = cleanSingleLineText(text);
  if (!NON_ASCII.test(line)) {
    return line.toLowerCase();
  }
  return foldCase(line.normalize('NFKD'))
    .replace(LATIN_LETTER_WITH_ACCENTS, '$1')
    .replace(CHARACTER_WITH_PLAIN_FORM, match => PLAIN_FORMS[match] ?? match)
    .normalize('NFC');
}

/** Returns the key that groups titles: no case or extra spaces, with accents. */
export function createTitleKey(title: string): string {
  return foldCase(cleanSingleLineText(title)).normalize('NFC');
}

/** Upper-casing first equates ß with SS, and ı with I. */
function foldCase(text: string): string {
  return text
    .toUpperCase()
    .toLowerCase()
    .replaceAll('ς', 'σ')
    .replaceAll('i\u0307', 'i');
}
