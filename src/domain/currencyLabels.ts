import { listCurrencies } from './currencies';

/** A currency sign with an optional country prefix, such as `€` or `US$`. */
const CURRENCY_SIGN = /^[a-z]{0,3}\p{Sc}$/u;

/** Labels in common use that CLDR's English data lacks. */
const LOCAL_LABELS = [
  'n',
  'ksh',
  'ush',
  'tsh',
  'fr',
  'cfa',
  'tl',
  'руб',
  'грн',
  's/',
  '/=',
  '/-',
  '円',
  '元',
  '원',
  'đ',
];

/** Also a currency symbol, but `5k` more often means 5,000 than 5 kyat. */
const THOUSANDS_ABBREVIATION = 'k';

let knownLabels: Set<string> | undefined;

/** Tests for a currency's code or symbol, in any case and without spaces. */
export function isCurrencyLabel(text: string): boolean {
  const label = text.toLowerCase().replace(/\.$/, '');
  if (CURRENCY_SIGN.test(label)) {
    return true;
  }
  knownLabels ??= new Set(
    listCurrencies()
      .flatMap(({ code, symbol }) => [code, symbol])
      .map(knownLabel => knownLabel.toLowerCase().replace(/\s/g, ''))
      .concat(LOCAL_LABELS),
  );
  return label !== THOUSANDS_ABBREVIATION && knownLabels.has(label);
}
