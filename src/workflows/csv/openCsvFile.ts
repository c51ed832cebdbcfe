import { readSheet, type Sheet, type SheetError } from '../../domain/csv/sheet';
import type { PickedDocument } from '../../services/documents';
import type { FileService } from '../../services/storage';
import { type ProgressListener, runTask } from '../progress';

export const MAX_CSV_MEGABYTES = 25;

export interface CsvFile {
  fileName: string;
  sheet: Sheet;
}

export interface CsvFileError {
  code: SheetError['code'] | 'tooLarge' | 'unreadable';
  lineNumber?: number;
}

export async function openCsvFile(
  files: FileService,
  pickedDocument: PickedDocument,
  onProgress: ProgressListener,
): Promise<CsvFile | { error: CsvFileError }> {
  if (pickedDocument.byteCount > MAX_CSV_MEGABYTES * 1024 * 1024) {
    return { error: { code: 'tooLarge' } };
  }
  const filePath = await pickedDocument.copyToCache();
  const text = await files
    .readFile(filePath, 'utf8')
    .finally(() => files.deletePath(filePath));
  const sheet = await runTask(readSheet(text), onProgress);
  return 'error' in sheet
    ? sheet
    : { fileName: pickedDocument.fileName, sheet };
}
