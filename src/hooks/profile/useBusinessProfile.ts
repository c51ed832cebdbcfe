import type { UseQueryResult } from '@tanstack/react-query';
import { getBusinessProfile } from '../../db/profile/businessProfile';
import type { BusinessProfile } from '../../domain/businessProfile';
import {
  type ProfileUpdate,
  saveProfile,
} from '../../workflows/profile/saveProfile';
import {
  type JournalMutation,
  useJournalMutation,
} from '../journal/useJournalMutation';
import { useJournalQuery } from '../journal/useJournalQuery';

/** The data is null until Setup is complete. */
export function useBusinessProfileQuery(): UseQueryResult<BusinessProfile | null> {
  return useJournalQuery(['businessProfile'], ({ database }) =>
    getBusinessProfile(database),
  );
}

/** For screens that are reachable only after Setup. */
export function useBusinessProfile(): BusinessProfile {
  const { data: profile } = useBusinessProfileQuery();
  if (!profile) {
    throw new Error('useBusinessProfile was called before Setup completed');
  }
  return profile;
}

export function useSaveProfile(): JournalMutation<ProfileUpdate> {
  return useJournalMutation(saveProfile);
}
