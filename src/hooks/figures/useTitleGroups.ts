import type { UseQueryResult } from '@tanstack/react-query';
import { listTitleGroups } from '../../db/totals/titleGroups';
import type { EntryType } from '../../domain/entry';
import type { DateRange } from '../../domain/localDate';
import type { TitleGroup } from '../../domain/totals';
import { useJournalQuery } from '../journal/useJournalQuery';

export function useTitleGroups(
  type: EntryType,
  range: DateRange,
): UseQueryResult<TitleGroup[]> {
  return useJournalQuery(['titleGroups', type, range], ({ database }) =>
    listTitleGroups(database, { type, range }),
  );
}
