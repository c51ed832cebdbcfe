import type { UseQueryResult } from '@tanstack/react-query';
import { getLogoFileUri } from '../../workflows/profile/logoFiles';
import { useJournalQuery } from '../journal/useJournalQuery';

/** The data is null if `logoId` is. */
export function useLogoFileUri(
  logoId: string | null,
): UseQueryResult<string | null> {
  return useJournalQuery(['logoFileUri', logoId], async scope =>
    logoId === null ? null : getLogoFileUri(scope, logoId),
  );
}
