import { describeAmountText } from './amountDisplay';
import { createMoneyFormatter } from './moneyFormat';

const OPTIONS = {
  isBeingTyped: true,
  amountFormat: { decimalSeparator: '.', fractionDigitCount: 2 },
  formatMoney: createMoneyFormatter('en-US', 'USD'),
  formatCount: count => count.toLocaleString('en-US'),
};

describe('describeAmountText', () => {
  it.each([
    ['', '$0'],
    ['1500', '$1,500'],
    ['12.', '$12.'],
    ['12,5', '$12.5'],
  ])('shows the partial amount "%s" as %s', (text, amount) => {
    expect(describeAmountText(text, OPTIONS)).toEqual({ amount });
  });

  it('completes the decimals after typing', () => {
    expect(
      describeAmountText('12.5', { ...OPTIONS, isBeingTyped: false }),
    ).toEqual({ amount: '$12.50' });
  });

  it('shows the result above a calculation', () => {
    expect(describeAmountText('3 × 4.50', OPTIONS)).toEqual({
      amount: '$13.50',
      expression: '3 × 4.50',
    });
  });

  it('shows invalid text with its error', () => {
    expect(describeAmountText('1.255', OPTIONS)).toEqual({
      amount: '1.255',
      error: 'tooManyDecimals',
    });
  });
});
