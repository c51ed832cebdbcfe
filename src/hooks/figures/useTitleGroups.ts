import type { QueryStatus } from '@tanstack/react-query';
import { listTitleGroups } from '../../db/totals/titleGroups';
import type { EntryType } from '../../domain/entry';
import type { DateRange } from '../../domain/localDate';
import type { TitleGroup } from '../../domain/totals';
import { useJournalQuery } from '../journal/useJournalQuery';

export interface TitleGroupList {
  status: QueryStatus;
  /** Empty after a failed refresh, because the earlier ones may be outdated. */
  groups: TitleGroup[];
  totalMinor: bigint;
}

export function useTitleGroups(
  type: EntryType,
  range: DateRange,
): TitleGroupList {
  const query = useJournalQuery(['titleGroups', type, range], ({ database }) =>
    listTitleGroups(database, { type, range }),
  );
  const groups = query.isSuccess ? query.data : [];
  const totalMinor = groups.reduce((sum, group) => sum + group.totalMinor, 0n);
  return { status: query.status, groups, totalMinor };
}
