import { MAX_TITLE_LENGTH } from '../entry';
import { parseTitle } from '../entryForm';
import { createExcerpt } from './excerpt';
import { unescapeFormulaText } from './formulaText';
import type { CsvAnswers, CsvQuestion, RowSubject } from './questions';
import type { SheetRow } from './sheetRow';

export type RowQuestions = Map<RowSubject, CsvQuestion>;

const MAX_EXAMPLE_LENGTH = 24;

/**
 * Returns `row` with the change that makes it importable, for each of its
 * subjects whose answer is `import`. Adds those subjects to `questions`.
 */
export function applyRowAnswers(
  row: SheetRow,
  lastDatedRow: SheetRow | undefined,
  answers: CsvAnswers,
  questions: RowQuestions,
): SheetRow {
  let changedRow = row;
  for (const { subject, fields } of listRowChanges(row, lastDatedRow)) {
    const answer = answers[subject] ?? 'skip';
    if (!questions.has(subject)) {
      questions.set(subject, {
        code: 'ambiguousRows',
        subject,
        lineNumber: row.record.lineNumber,
        value: createExcerpt(row.titleCell, MAX_EXAMPLE_LENGTH),
        answer,
      });
    }
    if (answer === 'import') {
      changedRow = { ...changedRow, ...fields };
    }
  }
  return changedRow;
}

interface RowChange {
  subject: RowSubject;
  fields: Partial<SheetRow>;
}

function listRowChanges(
  { dateCell, titleCell, noteCell, isTotal }: SheetRow,
  lastDatedRow: SheetRow | undefined,
): RowChange[] {
  const changes: RowChange[] = [];
  // A row without a date or a title is usually an unlabelled total.
  if (dateCell === '' && titleCell !== '' && lastDatedRow) {
    changes.push({
      subject: 'emptyDate',
      fields: { dateCell: lastDatedRow.dateCell, dates: lastDatedRow.dates },
    });
  }
  if (isTotal) {
    changes.push({ subject: 'totalTitle', fields: { isTotal: false } });
  }
  if (isTitleTooLong(titleCell)) {
    changes.push({
      subject: 'longTitle',
      fields: {
        titleCell: createExcerpt(titleCell, MAX_TITLE_LENGTH - 1),
        noteCell: `${titleCell}\n${noteCell}`,
      },
    });
  }
  return changes;
}

function isTitleTooLong(titleCell: string): boolean {
  return (
    titleCell.length > MAX_TITLE_LENGTH &&
    'error' in parseTitle(unescapeFormulaText(titleCell))
  );
}
