import { parseItemForm } from './itemForm';

function parseQuantityText(quantityText, decimalSeparator) {
  return parseItemForm(
    { description: 'Rolls', quantityText, priceText: '1' },
    { decimalSeparator, fractionDigitCount: 2 },
  );
}

describe('parseItemForm', () => {
  it.each([
    ['1,000', '.'],
    ['1.000', ','],
  ])(
    'refuses the quantity %s where the decimal separator is "%s"',
    (quantityText, decimalSeparator) => {
      expect(
        parseQuantityText(quantityText, decimalSeparator).errors.quantityText,
      ).toBe('grouped');
    },
  );

  it.each([
    ['1.000', 1000],
    ['1,250', 1250],
  ])(
    'reads the quantity %s as %d thousandths with a decimal point',
    (quantityText, expected) => {
      expect(
        parseQuantityText(quantityText, '.').item.quantityThousandths,
      ).toBe(expected);
    },
  );
});
