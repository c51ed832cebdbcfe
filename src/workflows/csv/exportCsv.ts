import { visitEntryBatches } from '../../db/entries/entryBatches';
import { getFilteredTotals } from '../../db/entries/filteredEntries';
import type { AmountFormat } from '../../domain/amountInput';
import {
  formatCsvHeader,
  formatCsvRecords,
} from '../../domain/csv/formatEntriesCsv';
import type { DateRange } from '../../domain/localDate';
import type { JournalScope } from '../journal';
import { type ProgressListener, reportProgress } from '../progress';

/** Writes the entries of `range` to a file, batch by batch, and shares it. */
export async function exportCsv(
  { database, services: { files, sharing } }: JournalScope,
  range: DateRange,
  amountFormat: AmountFormat,
  onProgress: ProgressListener,
): Promise<void> {
  const fileName = `salejot-${range.start}-to-${range.end}.csv`;
  const filePath = `${files.cacheDirectory}/${fileName}`;
  const { entryCount } = await getFilteredTotals(database, { range });
  let writtenCount = 0;
  try {
    await files.writeFile(filePath, formatCsvHeader(amountFormat), 'utf8');
    await visitEntryBatches(database, range, async entries => {
      await files.appendText(filePath, formatCsvRecords(entries, amountFormat));
      writtenCount += entries.length;
      await reportProgress(onProgress, writtenCount / entryCount);
    });
    await sharing.shareFile({ filePath, fileName, mimeType: 'text/csv' });
  } finally {
    await files.deletePath(filePath);
  }
}
