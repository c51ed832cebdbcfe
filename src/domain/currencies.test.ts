import {
  getCurrency,
  getRegionCurrencyCode,
  listCurrencies,
  searchCurrencies,
} from './currencies';

describe('getCurrency', () => {
  it.each(['JPY', 'KRW', 'VND', 'IDR', 'UGX', 'XOF'])(
    'gives %s no decimals',
    code => {
      expect(getCurrency(code).fractionDigitCount).toBe(0);
    },
  );

  it('limits a three-decimal currency to two', () => {
    expect(getCurrency('KWD').fractionDigitCount).toBe(2);
  });
});

describe('getRegionCurrencyCode', () => {
  it.each([
    ['NG', 'NGN'],
    ['DE', 'EUR'],
    ['419', 'USD'],
  ])('maps region %s to %s', (regionCode, expected) => {
    expect(getRegionCurrencyCode(regionCode)).toBe(expected);
  });
});

describe('listCurrencies', () => {
  it.each(['DEM', 'XAU'])('excludes %s, which is not legal tender', code => {
    expect(listCurrencies().map(currency => currency.code)).not.toContain(code);
  });
});

describe('searchCurrencies', () => {
  it.each([
    ['naira', 'NGN'],
    ['cordoba', 'NIO'],
    ['RON', 'RON'],
  ])('the first result for "%s" is %s', (query, expected) => {
    expect(searchCurrencies(listCurrencies(), query)[0].code).toBe(expected);
  });
});
