import { type Task, visitInSteps } from '../task';
import type { ColumnMapping } from './columnMapping';
import { hasDate } from './dateCell';
import {
  addDirectionEvidence,
  type DirectionEvidence,
} from './directionEvidence';
import {
  addFormatEvidence,
  createFormatEvidence,
  type FormatEvidence,
} from './formatEvidence';
import type { CsvAnswers } from './questions';
import type { CsvRecord } from './records';
import { applyRowAnswers, type RowQuestions } from './rowQuestions';
import type { Sheet } from './sheet';
import { createRowReader, isUndatedTotal, type SheetRow } from './sheetRow';
import { countHeaderRoles, MIN_HEADER_ROLE_COUNT } from './tableLayout';
import { COLUMN_LABELS, hasTypeWord, normalizeLabel } from './vocabulary';

/** What one pass over all records finds, before any entry is built. */
export interface SheetScan {
  /** Every record that is neither a heading nor an undated total. */
  rows: SheetRow[];
  headings: CsvRecord[];
  totals: CsvRecord[];
  /** The first header that differs from the sheet's own. */
  secondHeader?: CsvRecord;
  /** The first heading between rows that names a direction, as `Costs` does. */
  directionHeading?: CsvRecord;
  formatEvidence: FormatEvidence;
  directionEvidence: DirectionEvidence;
  rowQuestions: RowQuestions;
}

export function* scanSheet(
  sheet: Sheet,
  columnMapping: ColumnMapping,
  options: CsvAnswers & { fractionDigitCount: number },
): Task<SheetScan> {
  const scan: SheetScan = {
    rows: [],
    headings: [...sheet.preamble],
    totals: [],
    formatEvidence: createFormatEvidence(),
    directionEvidence: new Map(),
    rowQuestions: new Map(),
  };
  const readRow = createRowReader(columnMapping);
  const headerLabel = normalizeLabel(
    sheet.columns.map(column => column.name).join(),
  );
  let lastDatedRow: SheetRow | undefined;

  yield* visitInSteps(sheet.records, record => {
    const row = readRow(record);
    switch (classifyRow(row)) {
      case 'header':
        scan.headings.push(record);
        if (normalizeLabel(record.cells.join()) !== headerLabel) {
          scan.secondHeader ??= record;
        }
        break;
      case 'heading':
        scan.headings.push(record);
        if (scan.rows.length > 0 && hasTypeWord(record.cells.join())) {
          scan.directionHeading ??= record;
        }
        break;
      case 'total':
        scan.totals.push(record);
        break;
      case 'data':
        addDataRow(
          scan,
          applyRowAnswers(row, lastDatedRow, options, scan.rowQuestions),
          options.fractionDigitCount,
        );
    }
    // An invalid date counts too, so that no later row takes an older date.
    if (row.dateCell !== '') {
      lastDatedRow = row;
    }
  });
  return scan;
}

function classifyRow(row: SheetRow): 'header' | 'heading' | 'total' | 'data' {
  if (hasDate(row.dates)) {
    return 'data';
  }
  if (isHeader(row)) {
    return 'header';
  }
  if (isUndatedTotal(row)) {
    return 'total';
  }
  return isSectionHeading(row) ? 'heading' : 'data';
}

/** True for a lone cell like `March 2027`, but not for an unsplit record. */
function isSectionHeading({ record, amounts }: SheetRow): boolean {
  const [cell = '', ...otherCells] = record.cells.filter(Boolean);
  return (
    otherCells.length === 0 && amounts.length === 0 && !/\d\D+\d/.test(cell)
  );
}

/** A summary such as `Income, Expenses` has no date column and is no header. */
function isHeader({ record, dateCell }: SheetRow): boolean {
  return (
    !/\d/.test(dateCell) &&
    record.cells.some(cell =>
      COLUMN_LABELS.date.includes(normalizeLabel(cell)),
    ) &&
    countHeaderRoles(record) >= MIN_HEADER_ROLE_COUNT
  );
}

function addDataRow(
  scan: SheetScan,
  row: SheetRow,
  fractionDigitCount: number,
): void {
  scan.rows.push(row);
  // The sign of a total proves nothing about the signs of the other rows.
  if (hasDate(row.dates) && !row.isTotal) {
    addFormatEvidence(scan.formatEvidence, row, fractionDigitCount);
    addDirectionEvidence(scan.directionEvidence, row);
  }
}
