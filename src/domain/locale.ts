import { getRegionCurrencyCode } from './currencies';
import { createDateFormatter, type DateFormatter } from './dateFormat';
import type { Weekday } from './localDate';
import { type DecimalSeparator, getDecimalSeparator } from './moneyFormat';
import {
  type DeviceLocale,
  getFirstWeekday,
  getPageSize,
  type PageSize,
} from './region';

/** The conventions and formatters that follow from the device's settings. */
export interface Locale extends DateFormatter {
  languageTag: string;
  decimalSeparator: DecimalSeparator;
  weekStartsOn: Weekday;
  pageSize: PageSize;
  regionCurrencyCode: string;
  formatCount(count: number): string;
}

export function createLocale(deviceLocale: DeviceLocale): Locale {
  const { languageTag, regionCode } = deviceLocale;
  const countFormat = new Intl.NumberFormat(languageTag);
  return {
    ...createDateFormatter(deviceLocale),
    languageTag,
    decimalSeparator: getDecimalSeparator(languageTag),
    weekStartsOn: getFirstWeekday(regionCode),
    pageSize: getPageSize(regionCode),
    regionCurrencyCode: getRegionCurrencyCode(regionCode),
    formatCount: count => countFormat.format(count),
  };
}
