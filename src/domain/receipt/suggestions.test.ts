import { createSuggestionSearch } from './suggestions';

function searchTexts(texts, query) {
  const search = createSuggestionSearch(texts.map(text => ({ text })));
  return search(query).map(({ text }) => text);
}

test('matches without case or accents', () => {
  expect(searchTexts(['Corner Café', 'Mill Deli'], 'CAFE')).toEqual([
    'Corner Café',
  ]);
});

test('orders a prefix match before a newer substring match', () => {
  expect(searchTexts(['Cinnamon bun', 'Bun'], 'bun')).toEqual([
    'Bun',
    'Cinnamon bun',
  ]);
});

test('keeps only the newest spelling', () => {
  expect(searchTexts(['RYE', 'Rye', 'rye'], 'r')).toEqual(['RYE']);
});

test('returns the six newest candidates for an empty query', () => {
  expect(searchTexts([...'abcdefgh'], '')).toEqual([...'abcdef']);
});
