import { createTitleKey, normalizeSearchText } from './searchText';

describe('normalizeSearchText', () => {
  it.each([
    ['Äpfel', 'apfel'],
    ['Phở', 'PHO'],
    ['Łódź', 'lodz'],
    ['Straße', 'STRASSE'],
    ['İstanbul', 'istanbul'],
    ['ＲＩＣＥ', 'rice'],
    ['ｶﾞｽ', 'ガス'],
    ['Baker’s “best”', 'baker\'s "best"'],
    ['two\n lines', 'two lines'],
  ])('equates %j and %j', (left, right) => {
    expect(normalizeSearchText(left)).toBe(normalizeSearchText(right));
  });

  it('keeps Japanese voicing marks distinct', () => {
    expect(normalizeSearchText('ガス')).not.toContain(
      normalizeSearchText('カ'),
    );
  });
});

describe('createTitleKey', () => {
  it('ignores case and extra spaces', () => {
    expect(createTitleKey(' RICE   cakes ')).toBe('rice cakes');
  });

  it('keeps accents, in composed form', () => {
    expect(createTitleKey('Cafe\u0301')).toBe('caf\u00e9');
  });
});
