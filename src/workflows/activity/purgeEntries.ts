import { purgeDeletedEntries } from '../../db/entries/deletedEntries';
import type { DeletedEntryFilter } from '../../domain/activity/deletedEntry';
import type { JournalScope } from '../journal';
import { deleteLogoFiles } from '../profile/logoFiles';

/** Removes deleted entries and their logo files, and returns the entry count. */
export async function purgeEntries(
  scope: JournalScope,
  filter: DeletedEntryFilter,
): Promise<number> {
  const { entryCount, deletedLogoIds } = await purgeDeletedEntries(
    scope.database,
    filter,
  );
  await deleteLogoFiles(scope, deletedLogoIds);
  return entryCount;
}
