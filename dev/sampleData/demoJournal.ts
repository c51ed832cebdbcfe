import type { EntryFields, EntryType } from '../../src/domain/entry';
import {
  addDaysToDate,
  getWeekday,
  type LocalDate,
  type Weekday,
} from '../../src/domain/localDate';
import type { JournalSeed } from './seedJournal';
import type { ReceiptSeed } from './seedReceipt';

const DEMO_DAY_COUNT = 365;
const LARGE_JOURNAL_DAY_COUNT = 5 * 365;
const EARLIER_RECEIPT_COUNT = 10;

interface RecurringEntry {
  type: EntryType;
  title: string;
  weekdays: Weekday[];
  /** Least and greatest amount in minor units. */
  amounts: [number, number];
  note?: string;
}

// prettier-ignore
const RECURRING_ENTRIES: RecurringEntry[] = [
  { type: 'in', title: 'Market stall', weekdays: [1, 3], amounts: [6_000, 15_000] },
  { type: 'in', title: 'Market stall', weekdays: [6], amounts: [19_000, 32_000] },
  { type: 'in', title: 'Celebration cakes', weekdays: [5, 6], amounts: [18_000, 40_000] },
  { type: 'in', title: 'Bread order', weekdays: [1, 2, 4], amounts: [5_000, 11_000] },
  { type: 'in', title: 'Pastry class', weekdays: [0], amounts: [7_000, 14_000] },
  { type: 'out', title: 'Stock', weekdays: [2, 5], amounts: [8_000, 22_000], note: 'Flour, butter, eggs' },
  { type: 'out', title: 'Delivery', weekdays: [2, 4, 6], amounts: [1_200, 3_800] },
  { type: 'out', title: 'Packaging', weekdays: [1], amounts: [2_200, 5_800], note: 'Boxes and bags' },
];

// prettier-ignore
const BREAD_ORDER: ReceiptSeed = {
  title: 'Bread order',
  customerName: 'Corner Café',
  note: 'Paid by transfer',
  showNote: true,
  items: [
    { description: 'Sourdough loaf', quantityThousandths: 8_000, unitPriceMinor: 450 },
    { description: 'Cinnamon bun', quantityThousandths: 10_000, unitPriceMinor: 280 },
    { description: 'Rye bread, per kg', quantityThousandths: 1_500, unitPriceMinor: 800 },
  ],
};

/** A bakery's year up to `today`, with twelve receipts. It is deterministic. */
export function buildDemoJournal(today: LocalDate): JournalSeed {
  const yesterday = addDaysToDate(today, -1);
  const earlierDates = listDates(addDaysToDate(today, -2), DEMO_DAY_COUNT);
  const earlierReceipts = Array.from(
    { length: EARLIER_RECEIPT_COUNT },
    (_, index) => ({
      ...BREAD_ORDER,
      date: addDaysToDate(today, 31 * (index - EARLIER_RECEIPT_COUNT)),
    }),
  );

  return {
    profile: {
      addressText: '14 Mill Lane, Riverside',
      contactLine: 'hello@example.com',
    },
    entries: [
      ...earlierDates.flatMap(buildDayEntries),
      {
        type: 'out',
        title: 'Stock',
        amountMinor: 8_640,
        date: yesterday,
        note: 'Flour, butter, eggs',
      },
      { title: 'Market stall', amountMinor: 11_850, note: 'Sold out by noon' },
      { type: 'out', title: 'Delivery', amountMinor: 1_200 },
    ],
    receipts: [
      ...earlierReceipts,
      {
        title: 'Celebration cakes',
        amountMinor: 24_000,
        date: yesterday,
        note: 'Two tiers',
      },
      BREAD_ORDER,
    ],
    lastBackupDate: addDaysToDate(today, -3),
  };
}

/** Spreads `entryCount` of the bakery's entries over five years to `today`. */
export function buildLargeJournalEntries(
  today: LocalDate,
  entryCount: number,
): EntryFields[] {
  const dates = listDates(today, LARGE_JOURNAL_DAY_COUNT);
  const entries = dates.flatMap(buildDayEntries);
  const copyCount = Math.ceil(entryCount / entries.length);
  return entries
    .flatMap(entry => Array<EntryFields>(copyCount).fill(entry))
    .slice(-entryCount);
}

function listDates(lastDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) =>
    addDaysToDate(lastDate, index + 1 - dayCount),
  );
}

function buildDayEntries(date: LocalDate, dayIndex: number): EntryFields[] {
  const entries = RECURRING_ENTRIES.filter(({ weekdays }) =>
    weekdays.includes(getWeekday(date)),
  ).map(({ type, title, amounts, note = null }) => ({
    type,
    title,
    amountMinor: pickAmount(amounts, dayIndex),
    date,
    note,
  }));
  if (date.endsWith('-01')) {
    entries.push({
      type: 'out',
      title: 'Rent',
      amountMinor: 65_000,
      date,
      note: null,
    });
  }
  return entries;
}

/** Squares modulo a prime scatter the amounts without a random generator. */
function pickAmount(
  [minAmount, maxAmount]: RecurringEntry['amounts'],
  dayIndex: number,
): number {
  const fraction = (dayIndex ** 2 % 101) / 100;
  return minAmount + Math.round(((maxAmount - minAmount) * fraction) / 10) * 10;
}
