import { evaluateAmountExpression } from './amountExpression';

const DOLLARS = { decimalSeparator: '.', fractionDigitCount: 2 };
const YEN = { decimalSeparator: '.', fractionDigitCount: 0 };

describe('evaluateAmountExpression', () => {
  it.each([
    ['3 × 4.50', 1350],
    ['4.50*3', 1350],
    ['1 + 2 × 3', 700],
    ['0.5 × 2.01', 101],
    ['8 × 1.255', 1004],
    ['0.1 + 0.2', 30],
    ['12 + ', 1200],
    ['+12', 1200],
  ])('evaluates "%s" to %d minor units', (text, amountMinor) => {
    expect(evaluateAmountExpression(text, DOLLARS)).toEqual({ amountMinor });
  });

  it.each([
    ['', 'required'],
    ['999999999 + 1', 'tooLarge'],
    ['999999 × 999999', 'tooLarge'],
    ['0 × 5', 'notPositive'],
    ['1.255 × 1.255', 'tooManyDecimals'],
  ])('refuses "%s" as %s', (text, error) => {
    expect(evaluateAmountExpression(text, DOLLARS)).toEqual({ error });
  });

  it.each(['1,250 × 2', '2 × 1,250'])(
    'reads the separator in "%s" as grouping',
    text => {
      expect(evaluateAmountExpression(text, DOLLARS)).toEqual({
        amountMinor: 250_000,
      });
    },
  );

  it('rounds a product to a whole yen', () => {
    expect(evaluateAmountExpression('101 × 1.5', YEN)).toEqual({
      amountMinor: 15_200,
    });
  });
});
