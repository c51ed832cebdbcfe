import { parseEntryForm, parseNote, parseTitle } from './entryForm';

const YEN = { decimalSeparator: '.', fractionDigitCount: 0 };
const VALUES = {
  type: 'in',
  amountText: '12.50',
  title: 'Rice',
  date: '2027-03-24',
  note: '',
};

describe('parseTitle', () => {
  it('removes control characters and extra white space', () => {
    expect(parseTitle(' Ri\0ce \t cakes\n')).toEqual({ title: 'Rice cakes' });
  });

  it('counts an emoji as one character', () => {
    expect(parseTitle('🍞'.repeat(60))).toEqual({ title: '🍞'.repeat(60) });
  });

  it('refuses 61 characters', () => {
    expect(parseTitle('a'.repeat(61))).toEqual({ error: 'tooLong' });
  });
});

describe('parseNote', () => {
  it('returns null for white space', () => {
    expect(parseNote(' \n')).toEqual({ note: null });
  });

  it('keeps line breaks', () => {
    expect(parseNote('first\r\nsecond')).toEqual({ note: 'first\nsecond' });
  });
});

describe('parseEntryForm', () => {
  it('reports the error of every invalid field', () => {
    expect(
      parseEntryForm({ ...VALUES, title: '', note: 'a'.repeat(501) }, YEN),
    ).toEqual({
      errors: {
        amountText: 'decimalsNotAllowed',
        title: 'required',
        note: 'tooLong',
      },
    });
  });

  it('accepts an unchanged fractional amount after a change to yen', () => {
    expect(parseEntryForm(VALUES, YEN, 1250).fields.amountMinor).toBe(1250);
  });
});
