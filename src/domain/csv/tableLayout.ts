import { runTaskSync } from '../task';
import { findMissingRole, matchColumnNames } from './columnMapping';
import { hasDate, parseDateCell } from './dateCell';
import { type CsvRecord, readRecords } from './records';

export interface TableLayout {
  delimiter: string;
  /** The header or, in a table without one, the first data record. */
  firstRecord: CsvRecord;
  hasHeader: boolean;
  roleCount: number;
}

/** On a tie the earlier wins, because commas also occur inside numbers. */
const DELIMITERS = ['\t', ';', '|', ','];
export const SAMPLE_RECORD_COUNT = 50;
export const MIN_HEADER_ROLE_COUNT = 2;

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
export function detectLayout(sampleText: string): TableLayout | undefined {
  const layouts = DELIMITERS.flatMap(delimiter => {
    const records = runTaskSync(
      readRecords(sampleText, { delimiter, isPadded: false }),
    ).slice(0, SAMPLE_RECORD_COUNT);
    const layout = findKnownHeader(records) ?? findTableByDate(records);
    return layout ? [{ ...layout, delimiter }] : [];
  });
  return findLayoutWithMostRoles(layouts);
}

function findKnownHeader(
  records: readonly CsvRecord[],
): Omit<TableLayout, 'delimiter'> | undefined {
  const headers = records
    .map(firstRecord => ({
      firstRecord,
      hasHeader: true,
      roleCount: countHeaderRoles(firstRecord),
    }))
    .filter(({ roleCount }) => roleCount >= MIN_HEADER_ROLE_COUNT);
  // A later header with more roles would turn a whole table into a preamble.
  const firstCompleteHeader = headers.find(
    ({ firstRecord }) => !findMissingRole(matchColumnNames(firstRecord.cells)),
  );
  return firstCompleteHeader ?? findLayoutWithMostRoles(headers);
}

/** Locates a table whose column names are unknown or absent. */
function findTableByDate(
  records: readonly CsvRecord[],
): Omit<TableLayout, 'delimiter'> | undefined {
  const tableRecords = records.filter(
    ({ cells }) => cells.filter(Boolean).length > 1,
  );
  const dataIndex = tableRecords.findIndex(hasDateAndNumber);
  const dataRecord = tableRecords[dataIndex];
  if (dataRecord === undefined) {
    return undefined;
  }
  const previousRecord = tableRecords[dataIndex - 1];
  const hasHeader =
    previousRecord !== undefined &&
    previousRecord.cells.length >= dataRecord.cells.filter(Boolean).length &&
    !/\d/.test(previousRecord.cells.join());
  const firstRecord = hasHeader ? previousRecord : dataRecord;
  return { firstRecord, hasHeader, roleCount: 0 };
}

/** False for a preamble record such as `Exported, 2027-03-24`. */
function hasDateAndNumber({ cells }: CsvRecord): boolean {
  const otherCells = cells.filter(cell => !hasDate(parseDateCell(cell)));
  return (
    otherCells.length < cells.length && otherCells.some(cell => /\d/.test(cell))
  );
}

function findLayoutWithMostRoles<Layout extends { roleCount: number }>(
  layouts: readonly Layout[],
): Layout | undefined {
  const maxRoleCount = Math.max(...layouts.map(layout => layout.roleCount));
  return layouts.find(layout => layout.roleCount === maxRoleCount);
}
