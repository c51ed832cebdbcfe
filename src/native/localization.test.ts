import { localization } from './localization';

jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'en-US' }, { languageTag: 'yo-NG' }],
  getCountry: () => 'NG',
  uses24HourClock: () => true,
}));

test('takes the region from the country, not from the language', () => {
  expect(localization.getDeviceLocale()).toEqual({
    languageTag: 'en-US',
    regionCode: 'NG',
    uses24HourClock: true,
  });
});
