/** Identifies one page of a list that is paged by keyset. */
export interface PageRequest<Cursor> {
  /** The last row of the previous page, or null for the first page. */
  after: Cursor | null;
  limit: number;
}
