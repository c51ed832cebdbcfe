import type { JournalDatabase } from '../../db/schema';
import type { CsvQuestion } from '../../domain/csv/questions';
import type { CsvOptions } from '../../domain/csv/sheetEntries';
import type { Totals } from '../../domain/totals';
import type { PickedDocument } from '../../services/documents';
import type { JournalScope } from '../journal';
import { createPhaseListener, type ProgressListener } from '../progress';
import { type CsvFile, type CsvFileError, openCsvFile } from './openCsvFile';
import { type ImportReview, reviewImport } from './reviewImport';

/** An opened file, with the owner's answers so far. */
export interface ImportDraft extends CsvFile {
  options: CsvOptions;
}

export type ImportStep =
  | { kind: 'pick' }
  | { kind: 'refused'; error: CsvFileError }
  | { kind: 'columns'; draft: ImportDraft }
  | { kind: 'question'; draft: ImportDraft; question: CsvQuestion }
  | { kind: 'review'; draft: ImportDraft; review: ImportReview }
  | { kind: 'done'; totals: Totals };

/** Merges `changes` into the options. Earlier direction answers stay. */
export function updateDraft(
  draft: ImportDraft,
  changes: Partial<CsvOptions>,
): ImportDraft {
  const directions = { ...draft.options.directions, ...changes.directions };
  return { ...draft, options: { ...draft.options, ...changes, directions } };
}

/** Opens `pickedDocument` and returns the first step that needs input. */
export async function startImport(
  { database, services }: JournalScope,
  pickedDocument: PickedDocument,
  options: CsvOptions,
  onProgress: ProgressListener,
): Promise<ImportStep> {
  const file = await openCsvFile(
    services.files,
    pickedDocument,
    createPhaseListener(onProgress, 0, 0.2),
  );
  if ('error' in file) {
    return { kind: 'refused', error: file.error };
  }
  return findNextStep(
    database,
    { ...file, options },
    createPhaseListener(onProgress, 0.2, 1),
  );
}

/** Returns the next open question on `draft`, or else its review. */
export async function findNextStep(
  database: JournalDatabase,
  draft: ImportDraft,
  onProgress: ProgressListener,
): Promise<ImportStep> {
  const { sheet, options } = draft;
  const review = await reviewImport(database, sheet, options, onProgress);
  if (!('error' in review)) {
    return { kind: 'review', draft, review };
  }
  const { error } = review;
  switch (error.code) {
    case 'ambiguousColumns':
      return { kind: 'columns', draft };
    case 'ambiguousDateOrder':
    case 'ambiguousDecimalSeparator':
    case 'ambiguousDirection':
    case 'ambiguousRows':
      return { kind: 'question', draft, question: error };
    default:
      return { kind: 'refused', error };
  }
}
