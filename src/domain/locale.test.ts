import { createLocale } from './locale';

function createRegionLocale(regionCode) {
  return createLocale({
    languageTag: 'en-US',
    regionCode,
    uses24HourClock: regionCode !== 'US',
  });
}

describe('createLocale', () => {
  it.each([
    ['US', 0],
    ['DE', 1],
    ['EG', 6],
    ['NG', 1],
  ])('starts the week in %s on day %d', (regionCode, expected) => {
    expect(createRegionLocale(regionCode).weekStartsOn).toBe(expected);
  });

  it.each([
    ['US', 612],
    ['DE', 595],
  ])('in %s, uses a page width of %d points', (regionCode, expected) => {
    expect(createRegionLocale(regionCode).pageSize.width).toBe(expected);
  });

  it.each([
    ['US', '2027-03-21', 'Mar 15–21'],
    ['GB', '2027-03-21', '15–21 Mar'],
    ['US', '2027-04-04', 'Mar 15 – Apr 4'],
    ['US', '2027-03-15', 'Mar 15'],
  ])(
    'in %s, formats the short range from March 15 to %s as %s',
    (regionCode, end, expected) => {
      expect(
        createRegionLocale(regionCode).formatShortRange({
          start: '2027-03-15',
          end,
        }),
      ).toBe(expected);
    },
  );

  it('names both years of a range across New Year', () => {
    expect(
      createRegionLocale('US').formatRange({
        start: '2026-12-28',
        end: '2027-01-03',
      }),
    ).toBe('Dec 28, 2026 – Jan 3, 2027');
  });

  it('follows the 24-hour clock setting', () => {
    expect(
      createRegionLocale('DE').formatTime(new Date(2027, 2, 24, 19, 5)),
    ).toBe('19:05');
  });
});
