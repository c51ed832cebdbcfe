import { type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Logo } from '../../domain/businessProfile';
import type { JournalDatabase } from '../schema';

export function getLogo(database: JournalDatabase, id: string): Promise<Logo> {
  return database
    .selectFrom('logo')
    .select(['id', 'width', 'height', 'png_base64 as pngBase64'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}

export async function hasLogo(
  database: JournalDatabase,
  id: string,
): Promise<boolean> {
  const row = await database
    .selectFrom('logo')
    .select('id')
    .where('id', '=', id)
    .executeTakeFirst();
  return row !== undefined;
}

export async function insertLogo(
  database: JournalDatabase,
  { id, width, height, pngBase64 }: Logo,
): Promise<void> {
  await database
    .insertInto('logo')
    .values({ id, width, height, png_base64: pngBase64 })
    .execute();
}

/** Deletes logos that no profile or receipt refers to; returns their ids. */
export async function deleteUnusedLogos(
  database: JournalDatabase,
): Promise<string[]> {
  const rows = await database
    .deleteFrom('logo')
    .where(isUnreferencedBy('business_profile'))
    .where(isUnreferencedBy('receipt'))
    .returning('id')
    .execute();
  return rows.map(row => row.id);
}

function isUnreferencedBy(
  table: 'business_profile' | 'receipt',
): RawBuilder<SqlBool> {
  return sql`not exists (select 1 from ${sql.table(table)} where logo_id = logo.id)`;
}
