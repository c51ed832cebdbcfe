import { getCountry, getLocales, uses24HourClock } from 'react-native-localize';
import type { Localization } from '../services/device';

export const localization: Localization = {
  getDeviceLocale: () => ({
    languageTag: getLocales()[0]?.languageTag ?? 'en',
    // The region in the language tag can differ: English (US) is used anywhere.
    regionCode: getCountry(),
    uses24HourClock: uses24HourClock(),
  }),
};
