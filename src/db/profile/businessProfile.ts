import type { BusinessProfile, Logo } from '../../domain/businessProfile';
import type { JournalDatabase } from '../schema';
import { runInTransaction } from '../transaction';
import { deleteUnusedLogos, insertLogo } from './logos';

/** Returns null until Setup is complete. */
export async function getBusinessProfile(
  database: JournalDatabase,
): Promise<BusinessProfile | null> {
  const profile = await database
    .selectFrom('business_profile')
    .select([
      'name',
      'currency',
      'contact_line as contactLine',
      'address_text as addressText',
      'logo_id as logoId',
    ])
    .executeTakeFirst();
  return profile ?? null;
}

export async function requireBusinessProfile(
  database: JournalDatabase,
): Promise<BusinessProfile> {
  const profile = await getBusinessProfile(database);
  if (profile === null) {
    throw new Error('The journal has no business_profile row');
  }
  return profile;
}

/**
 * Stores `profile`, with `newLogo` if `profile.logoId` is not stored yet.
 * Returns the ids of the logos that this left unused and deleted.
 */
export function saveBusinessProfile(
  database: JournalDatabase,
  profile: BusinessProfile,
  newLogo?: Logo,
): Promise<string[]> {
  return runInTransaction(database, async transaction => {
    if (newLogo) {
      await insertLogo(transaction, newLogo);
    }
    await transaction
      .replaceInto('business_profile')
      .values({
        id: 1,
        name: profile.name,
        currency: profile.currency,
        contact_line: profile.contactLine,
        address_text: profile.addressText,
        logo_id: profile.logoId,
      })
      .execute();
    return deleteUnusedLogos(transaction);
  });
}
