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
import type { CsvRecord } from './records';
import { countHeaderRoles, MIN_HEADER_ROLE_COUNT, type Sheet } from './sheet';
import { createRowReader, hasTotalWord, type SheetRow } from './sheetRow';
import { COLUMN_LABELS, normalizeLabel } from './vocabulary';

/** What one pass over all records finds, before any entry is built. */
export interface SheetSurvey {
  /** Every record that is neither a heading nor a total. */
  rows: SheetRow[];
  headings: CsvRecord[];
  totals: CsvRecord[];
  /** The first header that differs from the sheet's own. */
  secondHeader?: CsvRecord;
  formatEvidence: FormatEvidence;
  directionEvidence: DirectionEvidence;
}

export function* surveySheet(
  sheet: Sheet,
  columnMapping: ColumnMapping,
  fractionDigitCount: number,
): Task<SheetSurvey> {
  const survey: SheetSurvey = {
    rows: [],
    headings: [...sheet.preamble],
    totals: [],
    formatEvidence: createFormatEvidence(),
    directionEvidence: new Map(),
  };
  const readRow = createRowReader(columnMapping);
  const headerLabel = normalizeLabel(
    sheet.columns.map(column => column.name).join(),
  );

  yield* visitInSteps(sheet.records, record => {
    const row = readRow(record);
    if (hasDate(row.dates)) {
      addFormatEvidence(survey.formatEvidence, row, fractionDigitCount);
      addDirectionEvidence(survey.directionEvidence, row);
      survey.rows.push(row);
    } else if (isHeader(row)) {
      survey.headings.push(record);
      if (normalizeLabel(record.cells.join()) !== headerLabel) {
        survey.secondHeader ??= record;
      }
    } else if (isUndatedTotal(row)) {
      survey.totals.push(record);
    } else {
      survey.rows.push(row);
    }
  });
  return survey;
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

/** A row with a mistyped date is an error, whatever words its title has. */
function isUndatedTotal({ record, dateCell }: SheetRow): boolean {
  return hasTotalWord(/\d/.test(dateCell) ? dateCell : record.cells.join());
}
