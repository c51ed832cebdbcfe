import type { Logo } from '../../domain/businessProfile';
import type { JournalDatabase } from '../schema';

export function getLogo(database: JournalDatabase, id: string): Promise<Logo> {
  return database
    .selectFrom('logo')
    .select(['id', 'width', 'height', 'png_base64 as pngBase64'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}

export function findLogoSize(
  database: JournalDatabase,
  id: string,
): Promise<Pick<Logo, 'width' | 'height'> | undefined> {
  return database
    .selectFrom('logo')
    .select(['width', 'height'])
    .where('id', '=', id)
    .executeTakeFirst();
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
    .where(({ and, not, exists, selectFrom }) =>
      and(
        (['business_profile', 'receipt'] as const).map(table =>
          not(
            exists(
              selectFrom(table)
                .select('logo_id')
                .whereRef('logo_id', '=', 'logo.id'),
            ),
          ),
        ),
      ),
    )
    .returning('id')
    .execute();
  return rows.map(row => row.id);
}
