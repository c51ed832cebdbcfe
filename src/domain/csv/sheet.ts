import type { Task } from '../task';
import type { SheetColumn } from './columnMapping';
import { createExcerpt } from './excerpt';
import {
  type MappingSuggestion,
  suggestColumnMapping,
} from './mappingSuggestion';
import {
  CHUNK_LENGTH,
  type CsvRecord,
  MAX_RECORD_COUNT,
  readRecords,
} from './records';
import {
  detectLayout,
  SAMPLE_RECORD_COUNT,
  type TableLayout,
} from './tableLayout';

export interface Sheet {
  columns: SheetColumn[];
  suggestion: MappingSuggestion;
  /** The titles and other records above the header. */
  preamble: CsvRecord[];
  /** The records below the header. */
  records: CsvRecord[];
}

export interface SheetError {
  code:
    | 'notUtf8'
    | 'noRows'
    | 'tooManyRows'
    | 'noTable'
    | 'malformedQuotes'
    | 'secondTable';
  lineNumber?: number;
}

const MAX_SAMPLE_VALUE_LENGTH = 30;

/** Finds the table in `text` and splits it into records. */
export function* readSheet(text: string): Task<Sheet | { error: SheetError }> {
  if (text.includes('\ufffd') || text.includes('\0')) {
    return { error: { code: 'notUtf8' } };
  }
  const sampleText = text.slice(0, CHUNK_LENGTH);
  const layout = detectLayout(sampleText);
  if (layout === undefined) {
    return { error: { code: sampleText.trim() ? 'noTable' : 'noRows' } };
  }
  const { delimiter, firstRecord } = layout;
  const firstLine = sampleText.split(/\r\n?|\n/)[firstRecord.lineNumber - 1];
  const [, ...laterCells] = firstLine?.split(delimiter) ?? [];
  const isPadded = laterCells.every(cell => cell.startsWith(' '));
  const records = yield* readRecords(text, { delimiter, isPadded });
  if (records.length > MAX_RECORD_COUNT) {
    return { error: { code: 'tooManyRows' } };
  }

  // An unclosed quote absorbs the lines after it, which would be lost.
  const malformedRecord = records.find(record => record.hasMalformedQuotes);
  if (malformedRecord) {
    const { lineNumber } = malformedRecord;
    return { error: { code: 'malformedQuotes', lineNumber } };
  }
  const sheet = createSheet(records, layout);
  return sheet.records.length > 0 ? sheet : { error: { code: 'noRows' } };
}

function createSheet(
  allRecords: readonly CsvRecord[],
  { firstRecord, hasHeader }: TableLayout,
): Sheet {
  const tableIndex = allRecords.findIndex(
    record => record.lineNumber >= firstRecord.lineNumber,
  );
  const records = allRecords.slice(hasHeader ? tableIndex + 1 : tableIndex);
  const sampleRecords = records.slice(0, SAMPLE_RECORD_COUNT);
  const columns = firstRecord.cells.map((cell, index) => {
    const value = sampleRecords.map(({ cells }) => cells[index]).find(Boolean);
    return {
      name: hasHeader ? cell : '',
      sampleValue: value && createExcerpt(value, MAX_SAMPLE_VALUE_LENGTH),
    };
  });
  return {
    columns,
    suggestion: suggestColumnMapping(columns, sampleRecords),
    preamble: allRecords.slice(0, tableIndex),
    records,
  };
}
