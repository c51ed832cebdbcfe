import { MAX_AMOUNT_MINOR, MAX_TITLE_LENGTH } from '../../src/domain/entry';
import { addDaysToDate } from '../../src/domain/localDate';
import { buildEntries } from './factories';
import { repeatToLength, WIDE_TEXT_PATTERNS } from './largestReceipt';
import type { JournalSeed } from './seedJournal';

const SALE_TITLES = ['Market stall', 'Celebration cakes', 'Bread order'];
const TITLES = [...SALE_TITLES, 'Stock', 'Delivery'];

/** Spreads `entryCount` entries over March 2027, on the Pro plan. */
export function buildStatementSeed(entryCount: number): JournalSeed {
  return {
    isPro: true,
    profile: {
      addressText: '14 Mill Lane, Riverside',
      contactLine: 'hello@example.com',
    },
    entries: buildEntries(entryCount, index => ({
      type: index % TITLES.length < SALE_TITLES.length ? 'in' : 'out',
      title: TITLES[index % TITLES.length],
      amountMinor: 1200 + (index % 37) * 450,
      date: addDaysToDate('2027-03-01', index % 31),
    })),
  };
}

/** Every title and amount is at its limit. */
export const WIDEST_STATEMENT_SEED: JournalSeed = {
  isPro: true,
  profile: {
    name: repeatToLength('Fern & Flour Wholesale Bakery ', 80),
    currency: 'NGN',
  },
  entries: buildEntries(120, index => ({
    type: index % 3 === 0 ? 'in' : 'out',
    // A run of one script fills whole pages, where estimation errors add up.
    title: repeatToLength(
      WIDE_TEXT_PATTERNS[Math.floor(index / 15)] ?? '',
      MAX_TITLE_LENGTH,
    ),
    amountMinor: MAX_AMOUNT_MINOR,
  })),
};
