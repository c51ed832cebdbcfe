import { BLANK_ITEM } from './itemForm';
import {
  calculateLiveTotal,
  parseReceiptForm,
  toReceiptFormValues,
} from './receiptForm';

const format = { decimalSeparator: '.', fractionDigitCount: 2 };
const context = { format, fallbackTitle: 'Sale' };
const wholeUnitContext = {
  ...context,
  format: { ...format, fractionDigitCount: 0 },
};

function buildValues(overrides) {
  return { ...toReceiptFormValues(null, format, '2027-03-24'), ...overrides };
}

function buildItemValues(quantityText, priceText, description = 'Rye') {
  return { description, quantityText, priceText };
}

function parseValues(overrides, formContext = context) {
  return parseReceiptForm(buildValues(overrides), formContext);
}

describe('amount', () => {
  test('rounds 0.5 × 2.01 half up to 1.01', () => {
    const { input } = parseValues({ items: [buildItemValues('0.5', '2.01')] });
    expect(input.sale.amountMinor).toBe(101);
  });

  test('sums three rounded lines of 0.5 × 0.99 to 1.50', () => {
    const items = Array(3).fill(buildItemValues('0.5', '0.99'));
    expect(parseValues({ items }).input.sale.amountMinor).toBe(150);
  });

  test('rounds to whole units in a currency without decimals', () => {
    const items = [buildItemValues('0.5', '101')];
    expect(
      parseValues({ items }, wholeUnitContext).input.sale.amountMinor,
    ).toBe(5100);
  });

  test('ignores amountText when there are items', () => {
    const items = [buildItemValues('2', '15')];
    expect(
      parseValues({ items, amountText: 'abc' }).input.sale.amountMinor,
    ).toBe(3000);
  });

  test('requires amountText when every item is blank', () => {
    expect(parseValues({ items: [BLANK_ITEM] }).errors).toEqual({
      amountText: 'required',
    });
  });

  test('accepts a stored fraction after a change to a currency without decimals', () => {
    const formContext = { ...wholeUnitContext, storedAmountMinor: 1250 };
    expect(
      parseValues({ amountText: '12.50' }, formContext).input.sale.amountMinor,
    ).toBe(1250);
  });

  test.each([
    ['1', '0', 'notPositive'],
    ['2', '500000000', 'tooLarge'],
    ['999999.999', '999999999.99', 'tooLarge'],
  ])('refuses the total %s × %s as %s', (quantity, price, expectedError) => {
    const items = [buildItemValues(quantity, price)];
    expect(parseValues({ items }).errors).toEqual({ items: expectedError });
  });
});

describe('items', () => {
  test('omits a blank item', () => {
    const items = [BLANK_ITEM, buildItemValues('1', '2')];
    expect(parseValues({ items }).input.receipt.items).toHaveLength(1);
  });

  test('accepts a zero price beside a paid item', () => {
    const items = [buildItemValues('1', '0'), buildItemValues('1', '2')];
    expect(parseValues({ items }).input.receipt.items).toHaveLength(2);
  });

  test.each([
    ['no description', buildItemValues('1', '2', ' ')],
    ['81 characters', buildItemValues('1', '2', 'a'.repeat(81))],
    ['a zero quantity', buildItemValues('0', '2')],
    ['no price', buildItemValues('1', '')],
    ['a negative price', buildItemValues('1', '-2')],
  ])('refuses an item with %s', (_, item) => {
    const items = [buildItemValues('1', '2'), item];
    expect(parseValues({ items }).errors).toEqual({ items: 'invalidItem' });
  });
});

describe('title', () => {
  test('defaults to the first description, cut to 60 code points', () => {
    const items = [buildItemValues('1', '2', '🍞'.repeat(80))];
    expect(parseValues({ items }).input.sale.title).toBe('🍞'.repeat(60));
  });

  test('defaults to fallbackTitle without items', () => {
    expect(parseValues({ amountText: '5' }).input.sale.title).toBe('Sale');
  });
});

describe('customer', () => {
  test('is null if it is only white space', () => {
    const { input } = parseValues({ amountText: '5', customerName: '  ' });
    expect(input.receipt.customerName).toBeNull();
  });

  test('is refused above 80 characters', () => {
    const { errors } = parseValues({
      amountText: '5',
      customerName: 'a'.repeat(81),
    });
    expect(errors).toEqual({ customerName: 'tooLong' });
  });
});

test('the live total sums the lines whose quantity and price parse', () => {
  const items = [buildItemValues('2', '3', ''), buildItemValues('x', '5')];
  expect(calculateLiveTotal(buildValues({ items }), context)).toBe(600);
});
