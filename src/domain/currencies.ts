import currencyData from 'cldr-core/supplemental/currencyData.json';
import englishCurrencies from 'cldr-numbers-full/main/en/currencies.json';
import { normalizeSearchText } from './searchText';

/** Three-decimal currencies count as two, since amounts are hundredths. */
export type FractionDigitCount = 0 | 2;

export interface Currency {
  /** ISO 4217 code. */
  code: string;
  name: string;
  /** The shortest symbol, or the code if the currency has none. */
  symbol: string;
  fractionDigitCount: FractionDigitCount;
}

interface CldrCurrencyNames {
  displayName?: string;
  symbol?: string;
  'symbol-alt-narrow'?: string;
}

interface CldrCurrencyUse {
  _from?: string;
  _to?: string;
  _tender?: string;
}

const FALLBACK_CURRENCY_CODE = 'USD';

const namesByCode: Record<string, CldrCurrencyNames> =
  englishCurrencies.main.en.numbers.currencies;
const fractionsByCode: Record<string, { _digits: string }> =
  currencyData.supplemental.currencyData.fractions;
const usesByRegion: Record<
  string,
  Record<string, CldrCurrencyUse | undefined>[]
> = currencyData.supplemental.currencyData.region;

/** Returns the currency's smallest unit in hundredths: 100 for JPY, 1 for USD. */
export function getSmallestUnitMinor(fractionDigitCount: number): number {
  return fractionDigitCount === 0 ? 100 : 1;
}

export function getCurrency(code: string): Currency {
  const names = namesByCode[code];
  return {
    code,
    name: names?.displayName ?? code,
    symbol: names?.['symbol-alt-narrow'] ?? names?.symbol ?? code,
    fractionDigitCount: fractionsByCode[code]?._digits === '0' ? 0 : 2,
  };
}

export function getRegionCurrencyCode(regionCode: string): string {
  return listTenderCodes(regionCode)[0] ?? FALLBACK_CURRENCY_CODE;
}

/** Returns every currency that is legal tender today, sorted by name. */
export function listCurrencies(): Currency[] {
  const codes = new Set(Object.keys(usesByRegion).flatMap(listTenderCodes));
  const collator = new Intl.Collator('en');
  return [...codes]
    .map(getCurrency)
    .sort((left, right) => collator.compare(left.name, right.name));
}

/** Matches `query` against name and code. An exact code comes first. */
export function searchCurrencies(
  currencies: readonly Currency[],
  query: string,
): Currency[] {
  const searchText = normalizeSearchText(query);
  const isExactCode = ({ code }: Currency): boolean =>
    code.toLowerCase() === searchText;
  const matches = currencies.filter(({ code, name }) =>
    normalizeSearchText(`${name} ${code}`).includes(searchText),
  );
  return [
    ...matches.filter(isExactCode),
    ...matches.filter(currency => !isExactCode(currency)),
  ];
}

function listTenderCodes(regionCode: string): string[] {
  return (usesByRegion[regionCode] ?? [])
    .flatMap(useByCode => Object.entries(useByCode))
    .filter(([, use]) => use?._to === undefined && use?._tender !== 'false')
    .map(([code]) => code);
}
