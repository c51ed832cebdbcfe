import type { UseQueryResult } from '@tanstack/react-query';
import {
  getLogoImage,
  type LogoImage,
} from '../../workflows/profile/logoFiles';
import { useJournalQuery } from '../journal/useJournalQuery';

/** The data is null if `logoId` is. */
export function useLogoImage(
  logoId: string | null,
): UseQueryResult<LogoImage | null> {
  return useJournalQuery(['logoImage', logoId], async scope =>
    logoId === null ? null : getLogoImage(scope, logoId),
  );
}
