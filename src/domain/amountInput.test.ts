import fc from 'fast-check';
import { formatAmountInput, parseAmount, parsePrice } from './amountInput';
import { MAX_AMOUNT_MINOR } from './entry';

const ENGLISH = { decimalSeparator: '.', fractionDigitCount: 2 };
const GERMAN = { decimalSeparator: ',', fractionDigitCount: 2 };
const YEN = { decimalSeparator: '.', fractionDigitCount: 0 };

describe('parseAmount', () => {
  it.each([
    ['19.99', 1999],
    ['0.29', 29],
    ['1.15', 115],
    ['4,75', 475],
    ['.5', 50],
    ['12.', 1200],
    ['1,250', 125_000],
    ['1,234.50', 123_450],
    ['1.234,50', 123_450],
    ['1.234.567', 123_456_700],
    ['12,34,567.80', 123_456_780],
    ["1'234.50", 123_450],
    ['1\u202f234,50 €', 123_450],
    ['$ 12.50', 1250],
    ['US$5', 500],
    ['₦1,500', 150_000],
    ['Rs. 50', 5000],
    ['12,50 kr.', 1250],
    ['12 EUR', 1200],
    ['$.50', 50],
    ['١٢٫٥٠', 1250],
    ['۱۲۳', 12_300],
    ['१२.५', 1250],
    ['１２．５０', 1250],
    ['999,999,999.99', MAX_AMOUNT_MINOR],
  ])('reads %s as %d minor units', (text, amountMinor) => {
    expect(parseAmount(text, ENGLISH)).toEqual({ amountMinor });
  });

  it.each([
    [' ', 'required'],
    ['abc', 'malformed'],
    ['$', 'malformed'],
    ['.', 'malformed'],
    ['5k', 'malformed'],
    ['1e3', 'malformed'],
    ['12..50', 'malformed'],
    ['0,500', 'malformed'],
    ['1,23,45', 'malformed'],
    ['1.2,3.4', 'malformed'],
    ['1.250', 'tooManyDecimals'],
    ['0.00', 'notPositive'],
    ['-5', 'notPositive'],
    ['1000000000', 'tooLarge'],
  ])('refuses "%s" as %s', (text, error) => {
    expect(parseAmount(text, ENGLISH)).toEqual({ error });
  });

  it.each([
    ['12.50', { amountMinor: 1250 }],
    ['1.250', { amountMinor: 125_000 }],
    ['1,250', { error: 'tooManyDecimals' }],
  ])('parses %s to %j with a decimal comma', (text, expected) => {
    expect(parseAmount(text, GERMAN)).toEqual(expected);
  });

  it.each([
    ['1500', { amountMinor: 150_000 }],
    ['1500.00', { amountMinor: 150_000 }],
    ['15.5', { error: 'decimalsNotAllowed' }],
    ['1.000', { error: 'decimalsNotAllowed' }],
  ])('parses %s to %j in a currency without decimals', (text, expected) => {
    expect(parseAmount(text, YEN)).toEqual(expected);
  });

  it('inverts formatAmountInput', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: MAX_AMOUNT_MINOR }),
        fc.constantFrom(ENGLISH, GERMAN),
        (amountMinor, format) => {
          expect(
            parseAmount(formatAmountInput(amountMinor, format), format),
          ).toEqual({ amountMinor });
        },
      ),
    );
  });
});

describe('parsePrice', () => {
  it('accepts zero', () => {
    expect(parsePrice('0', ENGLISH)).toEqual({ amountMinor: 0 });
  });
});
