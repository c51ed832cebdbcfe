import { runTaskSync, type Task } from '../task';
import { matchColumnNames, type SheetColumn } from './columnMapping';
import { hasDate, parseDateCell } from './dateCell';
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

interface TableLayout {
  delimiter: string;
  /** The header or, in a table without one, the first data record. */
  firstRecord: CsvRecord;
  hasHeader: boolean;
  roleCount: number;
}

/** On a tie the earlier wins, because commas also occur inside numbers. */
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_RECORD_COUNT = 50;
const MAX_SAMPLE_VALUE_LENGTH = 30;
export const MIN_HEADER_ROLE_COUNT = 2;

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

/** Counts the roles that `record` names. A record with a date names none. */
export function countHeaderRoles(record: CsvRecord): number {
  const roleCount = Object.keys(matchColumnNames(record.cells)).length;
  return roleCount > 0 && !hasDataCell(record) ? roleCount : 0;
}

function hasDataCell({ cells }: CsvRecord): boolean {
  return cells.some(
    cell => /\d[.,]\d/.test(cell) || hasDate(parseDateCell(cell)),
  );
}

/** Papa Parse's own detection fails on title rows and on decimal commas. */
function detectLayout(sampleText: string): TableLayout | undefined {
  const layouts = DELIMITERS.flatMap(delimiter => {
    const records = runTaskSync(
      readRecords(sampleText, { delimiter, isPadded: false }),
    ).slice(0, SAMPLE_RECORD_COUNT);
    const layout = findKnownHeader(records) ?? findTableByDate(records);
    return layout ? [{ ...layout, delimiter }] : [];
  });
  return findMostRoles(layouts);
}

function findKnownHeader(
  records: readonly CsvRecord[],
): Omit<TableLayout, 'delimiter'> | undefined {
  return findMostRoles(
    records
      .map(firstRecord => ({
        firstRecord,
        hasHeader: true,
        roleCount: countHeaderRoles(firstRecord),
      }))
      .filter(({ roleCount }) => roleCount >= MIN_HEADER_ROLE_COUNT),
  );
}

/** Locates a table whose column names are unknown or absent. */
function findTableByDate(
  records: readonly CsvRecord[],
): Omit<TableLayout, 'delimiter'> | undefined {
  const tableRecords = records.filter(
    ({ cells }) => cells.filter(Boolean).length > 1,
  );
  const dataIndex = tableRecords.findIndex(({ cells }) =>
    cells.some(cell => hasDate(parseDateCell(cell))),
  );
  const previousRecord = tableRecords[dataIndex - 1];
  const hasHeader =
    previousRecord !== undefined && !/\d/.test(previousRecord.cells.join());
  const firstRecord = hasHeader ? previousRecord : tableRecords[dataIndex];
  return firstRecord && { firstRecord, hasHeader, roleCount: 0 };
}

function findMostRoles<Layout extends { roleCount: number }>(
  layouts: readonly Layout[],
): Layout | undefined {
  const maxRoleCount = Math.max(...layouts.map(layout => layout.roleCount));
  return layouts.find(layout => layout.roleCount === maxRoleCount);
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
