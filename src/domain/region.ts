import measurementData from 'cldr-core/supplemental/measurementData.json';
import weekData from 'cldr-core/supplemental/weekData.json';
import type { Weekday } from './localDate';

export interface DeviceLocale {
  /** BCP 47 tag that numbers are formatted in, such as `de-DE`. */
  languageTag: string;
  /** ISO 3166 code of the phone's region, such as `DE`. */
  regionCode: string;
  uses24HourClock: boolean;
}

/** In points of 1/72 inch. */
export interface PageSize {
  width: number;
  height: number;
}

const A4_PAGE: PageSize = { width: 595, height: 842 };
const LETTER_PAGE: PageSize = { width: 612, height: 792 };
const CLDR_WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];

const firstDayByRegion: Record<string, string> =
  weekData.supplemental.weekData.firstDay;
const paperSizeByRegion: Record<string, string> =
  measurementData.supplemental.measurementData.paperSize;

export function getFirstWeekday(regionCode: string): Weekday {
  return CLDR_WEEKDAYS.indexOf(
    firstDayByRegion[regionCode] ?? 'mon',
  ) as Weekday;
}

export function getPageSize(regionCode: string): PageSize {
  return paperSizeByRegion[regionCode] === 'US-Letter' ? LETTER_PAGE : A4_PAGE;
}
