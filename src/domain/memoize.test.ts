import { memoizeByText } from './memoize';

test('parses each distinct text once', () => {
  const parseText = jest.fn(text => text.length);

  const lengths = ['', 'bread', '', 'bread'].map(memoizeByText(parseText));

  expect(lengths).toEqual([0, 5, 0, 5]);
  expect(parseText).toHaveBeenCalledTimes(2);
});
