import { type Currency, getCurrency } from './currencies';

export interface MoneyFormatOptions {
  /** Puts `+` before a positive amount. A negative one always gets `−`. */
  showPlusSign?: boolean;
  /** Leaves the currency symbol out, for table columns. */
  hideSymbol?: boolean;
}

export type FormatMoney = (
  amountMinor: number | bigint,
  options?: MoneyFormatOptions,
) => string;

const MINUS_SIGN = '\u2212';
const FULL_WIDTH_YEN_SIGN = '\uffe5';
const ANY_DIGIT = /\p{Nd}/gu;

/**
 * Returns a formatter that is exact at any size. Hermes's `NumberFormat` takes
 * only doubles, so it formats a power of ten with as many digits as the amount,
 * and the amount's own digits then replace the digits of that pattern.
 */
export function createMoneyFormatter(
  languageTag: string,
  currencyCode: string,
): FormatMoney {
  const currency = getCurrency(currencyCode);
  const digitFormat = new Intl.NumberFormat(languageTag);
  const localDigits = Array.from({ length: 10 }, (_, digit) =>
    digitFormat.format(digit),
  );
  const patternCache = new Map<string, string>();

  function getPattern(layout: PatternLayout): string {
    const cacheKey = Object.values(layout).join();
    const pattern =
      patternCache.get(cacheKey) ??
      formatPattern(languageTag, currency, layout);
    patternCache.set(cacheKey, pattern);
    return pattern;
  }

  return (amountMinor, { showPlusSign = false, hideSymbol = false } = {}) => {
    const digits = String(amountMinor).replace('-', '').padStart(3, '0');
    const pattern = getPattern({
      wholeDigitCount: digits.length - 2,
      fractionDigitCount: digits.endsWith('00')
        ? currency.fractionDigitCount
        : 2,
      hideSymbol,
    });
    let digitIndex = 0;
    const magnitude = pattern.replace(
      ANY_DIGIT,
      () => localDigits[Number(digits[digitIndex++])] ?? '',
    );
    if (amountMinor < 0) {
      return MINUS_SIGN + magnitude;
    }
    return showPlusSign && amountMinor > 0 ? `+${magnitude}` : magnitude;
  };
}

export type DecimalSeparator = '.' | ',';

export function getDecimalSeparator(languageTag: string): DecimalSeparator {
  const sample = new Intl.NumberFormat(languageTag).format(1.5);
  return sample.includes(',') ? ',' : '.';
}

interface PatternLayout {
  wholeDigitCount: number;
  fractionDigitCount: number;
  hideSymbol: boolean;
}

function formatPattern(
  languageTag: string,
  currency: Currency,
  { wholeDigitCount, fractionDigitCount, hideSymbol }: PatternLayout,
): string {
  const pattern = new Intl.NumberFormat(languageTag, {
    style: hideSymbol ? 'decimal' : 'currency',
    currency: currency.code,
    minimumFractionDigits: fractionDigitCount,
    maximumFractionDigits: fractionDigitCount,
  }).format(Number(`1e${wholeDigitCount - 1}`));
  // Japanese patterns use the full-width sign, which the app's font lacks.
  return replaceCodeWithSymbol(pattern, currency).replace(
    FULL_WIDTH_YEN_SIGN,
    '¥',
  );
}

/** Hermes ignores `narrowSymbol`, and prints `NGN 5.00` for `₦5.00`. */
function replaceCodeWithSymbol(
  pattern: string,
  { code, symbol }: Currency,
): string {
  const needsSpace = /\p{L}$/u.test(symbol);
  const codePattern = new RegExp(needsSpace ? code : `${code}\\s?`);
  return pattern.replace(codePattern, () => symbol);
}
