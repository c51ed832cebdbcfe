import { applyKeypadKey } from './keypad';

const FORMAT = { decimalSeparator: ',', fractionDigitCount: 2 };

describe('applyKeypadKey', () => {
  it.each([
    ['1', '00', '100'],
    ['0', '5', '5'],
    ['', '00', '0'],
    ['0,0', '5', '0,05'],
    ['2 × 0', '7', '2 × 7'],
    ['', 'decimal', '0,'],
    ['1,5', 'decimal', '1,5'],
    ['1,5 + 2', 'decimal', '1,5 + 2,'],
    ['', 'add', ''],
    ['3', 'multiply', '3 × '],
    ['3 × ', 'add', '3 + '],
    ['12', 'backspace', '1'],
    ['3 × ', 'backspace', '3'],
    ['3 × 4,5', 'equals', '13,50'],
    ['0', 'equals', '0'],
  ])('turns "%s" and the key %s into "%s"', (text, key, expected) => {
    expect(applyKeypadKey(text, key, FORMAT)).toBe(expected);
  });
});
