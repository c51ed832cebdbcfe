import type { BusinessProfile, Logo } from '../../src/domain/businessProfile';
import type { EntryFields } from '../../src/domain/entry';
import { PIXEL_PNG_BASE64 } from '../standIns/images';

/** The default clock of tests and screenshots: a Wednesday, in local time. */
export const TEST_TODAY = '2027-03-24';
export const TEST_NOW = `${TEST_TODAY}T09:41`;

export function buildEntry(overrides: Partial<EntryFields> = {}): EntryFields {
  return {
    type: 'in',
    amountMinor: 1000,
    title: 'Bread',
    date: TEST_TODAY,
    note: null,
    ...overrides,
  };
}

export function buildEntries(
  entryCount: number,
  getOverrides: (index: number) => Partial<EntryFields> = () => ({}),
): EntryFields[] {
  return Array.from({ length: entryCount }, (_, index) =>
    buildEntry(getOverrides(index)),
  );
}

export function buildProfile(
  overrides: Partial<BusinessProfile> = {},
): BusinessProfile {
  return {
    name: 'Fern & Flour Bakery',
    currency: 'USD',
    contactLine: null,
    addressText: null,
    logoId: null,
    ...overrides,
  };
}

export function buildLogo(id = 'logo'): Logo {
  return { id, width: 1, height: 1, pngBase64: PIXEL_PNG_BASE64 };
}
