import type { Generated } from 'kysely';
import type { EntryType } from '../../domain/entry';
import type { LocalDate } from '../../domain/localDate';

export interface EntryTable {
  /** Orders the entries of one date by creation. */
  sequence_number: Generated<number>;
  id: string;
  type: EntryType;
  amount_minor: number;
  title: string;
  title_key: string;
  date: LocalDate;
  note: string | null;
  /** The title, note, customer and receipt number, normalised, one a line. */
  search_text: string;
  created_at: string;
  updated_at: string;
  deleted: Generated<0 | 1>;
  /** Shared by the entries that were deleted together. */
  deletion_id: string | null;
  deleted_at: string | null;
}

interface RecentTitleTable {
  type: EntryType;
  title_key: string;
  /** Increases with each use, even if the clock is set back. */
  use_order: number;
  use_count: number;
  last_used_at: string;
}

export interface EntryTables {
  entry: EntryTable;
  recent_title: RecentTitleTable;
}
