import { purgeDeletedEntries } from '../../db/entries/deletedEntries';
import type { DeletedEntryFilter } from '../../domain/activity/deletedEntry';
import type { JournalScope } from '../journal';
import { deleteLogoFile } from '../profile/logoFiles';

/** Removes deleted entries and their logo files, and returns the entry count. */
export async function purgeEntries(
  scope: JournalScope,
  filter: DeletedEntryFilter,
): Promise<number> {
  const { entryCount, deletedLogoIds } = await purgeDeletedEntries(
    scope.database,
    filter,
  );
  // The purge is committed, so a leftover file must not fail it.
  await Promise.all(
    deletedLogoIds.map(logoId => deleteLogoFile(scope, logoId)),
  ).catch(scope.services.crashReporter.reportError);
  return entryCount;
}
