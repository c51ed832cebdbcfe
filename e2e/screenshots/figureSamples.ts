import { type EntryFields, MAX_AMOUNT_MINOR } from '../../src/domain/entry';

const LONGEST_TITLE =
  'Three-tier wedding cake with sugar flowers and free delivery';

export const LOSS_ENTRIES: Partial<EntryFields>[] = [
  { date: '2027-02-10', title: 'Market stall', amountMinor: 21_000 },
  { date: '2027-03-01', title: 'Rent', amountMinor: 65_000, type: 'out' },
  { date: '2027-03-13', title: 'Market stall', amountMinor: 31_850 },
  {
    date: '2027-03-16',
    title: 'Oven repair',
    amountMinor: 42_000,
    type: 'out',
  },
  { date: '2027-03-20', title: 'Bread order', amountMinor: 17_600 },
];

export const EXTREME_ENTRIES: Partial<EntryFields>[] = [
  { date: '2027-02-10', amountMinor: 1 },
  { date: '2027-03-02', amountMinor: 1 },
  { title: LONGEST_TITLE, amountMinor: MAX_AMOUNT_MINOR, type: 'out' },
  { title: LONGEST_TITLE, amountMinor: MAX_AMOUNT_MINOR },
  { title: LONGEST_TITLE, amountMinor: MAX_AMOUNT_MINOR },
];
