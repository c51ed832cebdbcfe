import Papa from 'papaparse';
import type { Task } from '../task';

export interface CsvRecord {
  /** The line of the file on which the record starts, from 1. */
  lineNumber: number;
  cells: string[];
  hasMalformedQuotes: boolean;
}

export interface CsvDialect {
  delimiter: string;
  /** True if a space follows each delimiter, as in `a, "b, c"`. */
  isPadded: boolean;
}

export const CHUNK_LENGTH = 32 * 1024;

/** Bounds the memory for a file of very short records. */
export const MAX_RECORD_COUNT = 300_000;

/**
 * Splits `text` into records, one chunk a step. Omits blank records, and stops
 * early once there are more than `MAX_RECORD_COUNT`.
 */
export function* readRecords(
  text: string,
  dialect: CsvDialect,
): Task<CsvRecord[]> {
  const records: CsvRecord[] = [];
  let remainder = '';
  let lineNumber = 1;
  let offset = 0;
  while (offset < text.length && records.length <= MAX_RECORD_COUNT) {
    // Growing with `remainder` keeps the time linear for one huge record.
    let end = offset + Math.max(CHUNK_LENGTH, remainder.length);
    if (text[end - 1] === '\r' && text[end] === '\n') {
      end += 1;
    }
    const chunk = normalizeChunk(remainder + text.slice(offset, end), dialect);
    const parsedChunk = parseChunk(chunk, dialect.delimiter, lineNumber);
    offset = end;
    if (offset < text.length) {
      // The last record may be incomplete, so the next chunk starts with it.
      lineNumber = parsedChunk.records.pop()?.lineNumber ?? lineNumber;
      remainder = chunk.slice(parsedChunk.lastRecordOffset);
      yield offset / text.length;
    }
    for (const record of parsedChunk.records) {
      if (record.cells.some(cell => cell !== '')) {
        records.push(record);
      }
    }
  }
  return records;
}

/**
 * Papa Parse takes one kind of line break, counts its cursor from after a BOM,
 * and recognizes an opening quote only directly after the delimiter.
 */
function normalizeChunk(
  chunk: string,
  { delimiter, isPadded }: CsvDialect,
): string {
  const lines = chunk.replace(/^\ufeff+/, '').replace(/\r\n?/g, '\n');
  const paddedQuote = new RegExp(`[${delimiter}] +(?="(?:"")*[^"])`, 'g');
  return isPadded ? lines.replace(paddedQuote, delimiter) : lines;
}

function parseChunk(
  chunk: string,
  delimiter: string,
  firstLineNumber: number,
): { records: CsvRecord[]; lastRecordOffset: number } {
  const records: CsvRecord[] = [];
  let lineNumber = firstLineNumber;
  let lastRecordOffset = 0;
  let nextRecordOffset = 0;
  Papa.parse<string[]>(chunk, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }) {
      records.push({
        lineNumber,
        cells: data.map(cell => cell.trim()),
        hasMalformedQuotes: errors.length > 0,
      });
      lastRecordOffset = nextRecordOffset;
      nextRecordOffset = meta.cursor;
      lineNumber +=
        chunk.slice(lastRecordOffset, nextRecordOffset).split('\n').length - 1;
    },
  });
  return { records, lastRecordOffset };
}
