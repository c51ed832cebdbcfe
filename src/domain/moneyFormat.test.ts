import { createMoneyFormatter, getDecimalSeparator } from './moneyFormat';

const formatDollars = createMoneyFormatter('en-US', 'USD');

describe('createMoneyFormatter', () => {
  it.each([
    ['en-US', 'USD', 0, '$0.00'],
    ['en-US', 'USD', 5, '$0.05'],
    ['en-US', 'USD', -1200, '−$12.00'],
    ['en-US', 'USD', 9_999_999_999_900_001n, '$99,999,999,999,000.01'],
    ['en-US', 'USD', 2n ** 63n - 1n, '$92,233,720,368,547,758.07'],
    ['de-DE', 'EUR', 123_450, '1.234,50\u00a0€'],
    ['en-IN', 'INR', 123_456_780, '₹12,34,567.80'],
    ['en-US', 'JPY', 150_000, '¥1,500'],
    ['en-US', 'JPY', 1550, '¥15.50'],
    ['ja-JP', 'JPY', -120_000, '−¥1,200'],
    ['en-US', 'NGN', 1_234_567_890, '₦12,345,678.90'],
    ['en-US', 'KWD', 150, 'KWD\u00a01.50'],
  ])(
    'in %s, formats the %s amount %s as %s',
    (languageTag, currency, amountMinor, expected) => {
      expect(createMoneyFormatter(languageTag, currency)(amountMinor)).toBe(
        expected,
      );
    },
  );

  it('uses the digits of the locale', () => {
    expect(createMoneyFormatter('ar-EG', 'EGP')(123_450)).toContain('١٬٢٣٤٫٥٠');
  });

  it.each([
    [100, '+$1.00'],
    [0, '$0.00'],
  ])('formats %d as %s with showPlusSign', (amountMinor, expected) => {
    expect(formatDollars(amountMinor, { showPlusSign: true })).toBe(expected);
  });

  it('omits the symbol with hideSymbol', () => {
    expect(formatDollars(214_000, { hideSymbol: true })).toBe('2,140.00');
  });
});

describe('getDecimalSeparator', () => {
  it.each([
    ['en-US', '.'],
    ['de-DE', ','],
    ['ar-EG', '.'],
  ])('in %s, returns "%s"', (languageTag, expected) => {
    expect(getDecimalSeparator(languageTag)).toBe(expected);
  });
});
