import { calculateLineTotal, formatQuantity, parseQuantity } from './lineItems';

describe('parseQuantity', () => {
  it.each([
    ['8', 8000],
    ['1,250', 1250],
    ['.5', 500],
    ['٢', 2000],
  ])('reads %s as %d thousandths', (text, quantityThousandths) => {
    expect(parseQuantity(text)).toEqual({ quantityThousandths });
  });

  it.each([
    ['', 'required'],
    ['1,000.5', 'malformed'],
    ['1.2345', 'tooManyDecimals'],
    ['0', 'notPositive'],
    ['1000000', 'tooLarge'],
  ])('refuses "%s" as %s', (text, error) => {
    expect(parseQuantity(text)).toEqual({ error });
  });
});

describe('formatQuantity', () => {
  it.each([
    [10_000, '10'],
    [1500, '1,5'],
    [5, '0,005'],
  ])('formats %d thousandths as %s', (quantityThousandths, expected) => {
    expect(formatQuantity(quantityThousandths, ',')).toBe(expected);
  });
});

describe('calculateLineTotal', () => {
  it('rounds half a cent up', () => {
    expect(
      calculateLineTotal({ quantityThousandths: 500, unitPriceMinor: 201 }, 2),
    ).toBe(101);
  });

  it('rounds to a whole unit in a currency without decimals', () => {
    expect(
      calculateLineTotal({ quantityThousandths: 500, unitPriceMinor: 300 }, 0),
    ).toBe(200);
  });
});
