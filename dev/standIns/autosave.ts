import type { Database } from 'sql.js';
import { exportBytes, hasConnectionState, runStatement } from './sqlJs';

const MAX_IMMEDIATE_SAVE_BYTE_COUNT = 4_000_000;
const DEFERRED_SAVE_DELAY_MS = 1000;
const READ_ONLY_PATTERN = /^\s*(select|explain|pragma|begin|commit|rollback)/i;

export interface Autosave {
  handleStatement(sql: string): Promise<void>;
  cancelSave(): void;
}

/**
 * sql.js keeps a database in memory, so this saves a copy after each commit. A
 * large copy is deferred, to keep its cost out of the app's response times.
 */
export function createAutosave(
  database: Database,
  saveBytes: (bytes: Uint8Array) => Promise<void>,
): Autosave {
  let hasUnsavedChanges = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function saveIfCommitted(): Promise<void> {
    if (!hasConnectionState(database)) {
      hasUnsavedChanges = false;
      await saveBytes(exportBytes(database));
    }
  }

  return {
    async handleStatement(sql) {
      hasUnsavedChanges ||= !READ_ONLY_PATTERN.test(sql);
      if (!hasUnsavedChanges) {
        return;
      }
      clearTimeout(timer);
      if (getByteCount(database) > MAX_IMMEDIATE_SAVE_BYTE_COUNT) {
        timer = setTimeout(saveIfCommitted, DEFERRED_SAVE_DELAY_MS);
      } else {
        await saveIfCommitted();
      }
    },
    cancelSave: () => clearTimeout(timer),
  };
}

function getByteCount(database: Database): number {
  const { rows } = runStatement(
    database,
    'SELECT page_count * page_size AS byte_count FROM pragma_page_count, pragma_page_size',
  );
  return Number(rows[0]?.byte_count);
}
