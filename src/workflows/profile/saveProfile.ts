import { saveBusinessProfile } from '../../db/profile/businessProfile';
import type { BusinessProfile, Logo } from '../../domain/businessProfile';
import type { JournalScope } from '../journal';
import { deleteLogoFiles } from './logoFiles';

export interface ProfileUpdate {
  profile: BusinessProfile;
  /** The logo that `profile.logoId` names, if it is not stored yet. */
  newLogo?: Logo;
}

export async function saveProfile(
  scope: JournalScope,
  { profile, newLogo }: ProfileUpdate,
): Promise<void> {
  const deletedLogoIds = await saveBusinessProfile(
    scope.database,
    profile,
    newLogo,
  );
  await deleteLogoFiles(scope, deletedLogoIds);
}
