import { differenceInCalendarDays, subDays } from 'date-fns';
import type { Entry } from '../entry';
import { type LocalDate, toLocalNoon } from '../localDate';

export const RETENTION_DAY_COUNT = 30;

export interface DeletedEntry extends Entry {
  sequenceNumber: number;
  /** Shared by the entries that were deleted together. */
  deletionId: string;
  /** An ISO 8601 instant. */
  deletedAt: string;
}

/** Which of the deleted entries an operation applies to. */
export type DeletedEntryFilter =
  | { kind: 'all' }
  | { kind: 'entry'; entryId: string }
  | { kind: 'deletion'; deletionId: string }
  | { kind: 'expired'; cutoff: Date };

/** Entries deleted at or before the returned instant have expired. */
export function getPurgeCutoff(now: Date): Date {
  return subDays(now, RETENTION_DAY_COUNT);
}

/** Returns 0 from the date on which the entry expires. */
export function countRemainingDays(
  deletedAt: string,
  today: LocalDate,
): number {
  const elapsedDayCount = differenceInCalendarDays(
    toLocalNoon(today),
    new Date(deletedAt),
  );
  return Math.max(0, RETENTION_DAY_COUNT - elapsedDayCount);
}
