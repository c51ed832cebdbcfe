import { runTaskSync } from '../task';
import { readSheet } from './sheet';
import {
  type CsvError,
  type CsvOptions,
  readSheetEntries,
  type SheetEntries,
} from './sheetEntries';

/**
 * Parses a whole CSV text without yielding. An `ambiguous…` error is a
 * question: call again with its answer in `options`. The import workflow runs
 * the same two tasks step by step, so that the screen stays responsive.
 */
export function parseEntriesCsv(
  text: string,
  options: CsvOptions,
): SheetEntries | { error: CsvError } {
  const sheet = runTaskSync(readSheet(text));
  return 'error' in sheet
    ? sheet
    : runTaskSync(readSheetEntries(sheet, options));
}
