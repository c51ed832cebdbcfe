import { isCurrencyLabel } from './currencyLabels';

/** Code points of zero in Arabic-Indic, Persian, Devanagari and Bengali. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6];
const ARABIC_DECIMAL_SEPARATOR = '\u066b';
/** Spaces, apostrophes, the Arabic thousands separator and direction marks. */
const IGNORED_CHARACTERS = /[\s'’\u066c\u061c\u200e\u200f]/g;

/**
 * Returns `text` with ASCII digits, and without spaces, apostrophes or a
 * currency label at either end. Anything else stays, for the caller to refuse.
 */
export function normalizeNumberText(text: string): string {
  return normalizeDigits(text)
    .replace(IGNORED_CHARACTERS, '')
    .replace(/^([^\d.,]*\p{L}\.(?=\d)|[^\d.,]+)/u, removeCurrencyLabel)
    .replace(/[^\d.,]+\.?$/, removeCurrencyLabel);
}

/** Converts full-width characters and other scripts' digits to ASCII. */
export function normalizeDigits(text: string): string {
  return text.replace(/[\u0660-\u09ef\uff01-\uff5e]/g, character => {
    if (character === ARABIC_DECIMAL_SEPARATOR) {
      return '.';
    }
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find(
      candidate => codePoint >= candidate && codePoint <= candidate + 9,
    );
    return zero === undefined
      ? character.normalize('NFKC')
      : String(codePoint - zero);
  });
}

function removeCurrencyLabel(affix: string): string {
  return isCurrencyLabel(affix) ? '' : affix;
}
