import type { NotNull, Updateable } from 'kysely';
import type { BusinessProfile } from '../../domain/businessProfile';
import { isProActive } from '../../domain/entitlement';
import type { IssueDetails } from '../../domain/receipt/receipt';
import { getEntitlement } from '../entitlement/entitlement';
import { requireBusinessProfile } from '../profile/businessProfile';
import type { JournalDatabase } from '../schema';
import type { ReceiptTables } from './tables';

/** Returns the details that a receipt would get if it were issued at `now`. */
export async function getDraftIssueDetails(
  database: JournalDatabase,
  now: Date,
): Promise<IssueDetails> {
  const counter = await database
    .selectFrom('receipt_counter')
    .select('last_number')
    .executeTakeFirstOrThrow();
  return {
    number: counter.last_number + 1,
    business: await requireBusinessProfile(database),
    hasAppMark: !isProActive(await getEntitlement(database), now),
  };
}

/** The receipt of `entryId` must be issued. */
export async function getStoredIssueDetails(
  database: JournalDatabase,
  entryId: string,
): Promise<IssueDetails> {
  const { number, watermark, ...business } = await database
    .selectFrom('receipt')
    .select([
      'number',
      'watermark',
      'business_name as name',
      'currency',
      'contact_line as contactLine',
      'address_text as addressText',
      'logo_id as logoId',
    ])
    .where('entry_id', '=', entryId)
    .where('status', '=', 'issued')
    .$narrowType<{ number: NotNull; name: NotNull; currency: NotNull }>()
    .executeTakeFirstOrThrow();
  return { number, business, hasAppMark: watermark === 1 };
}

/** Copies the current profile, so that a later edit leaves the receipt as is. */
export async function copyBusinessDetails(
  database: JournalDatabase,
  entryId: string,
): Promise<void> {
  const profile = await requireBusinessProfile(database);
  await database
    .updateTable('receipt')
    .set(toBusinessColumns(profile))
    .where('entry_id', '=', entryId)
    .execute();
}

export function toBusinessColumns(
  profile: BusinessProfile,
): Updateable<ReceiptTables['receipt']> {
  return {
    business_name: profile.name,
    currency: profile.currency,
    contact_line: profile.contactLine,
    address_text: profile.addressText,
    logo_id: profile.logoId,
  };
}
