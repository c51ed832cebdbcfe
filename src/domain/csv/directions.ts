import type { EntryType } from '../entry';
import {
  type AmountGroup,
  type DirectionEvidence,
  getGroupKey,
} from './directionEvidence';
import {
  type CsvAnswers,
  type CsvQuestion,
  type DirectionAnswer,
  type DirectionSubject,
  isLabelSubject,
} from './questions';
import type { RowAmount, SheetRow } from './sheetRow';
import { CARD_LABELS } from './vocabulary';

export interface SheetDirections {
  questions: CsvQuestion[];
  /** Returns undefined if neither the sheet nor an answer gives a direction. */
  getDirection(row: SheetRow, amount: RowAmount): DirectionAnswer | undefined;
}

interface SignConvention {
  hasTypeLabels: boolean;
  /** True if the sheet marks money out with a minus, and only money out. */
  isSigned: boolean;
  hasPositiveOut: boolean;
}

/** Records the question on `subject`, and returns its answer if it has one. */
type AskQuestion = (
  subject: DirectionSubject,
  provenAnswer?: EntryType,
) => DirectionAnswer | undefined;

/** Limits the questions on a type column that holds categories or free text. */
const MAX_LABEL_QUESTION_COUNT = 12;

export function resolveDirections(
  evidence: DirectionEvidence,
  answers: CsvAnswers,
): SheetDirections {
  const groups = discardCardTypes([...evidence.values()]);
  const convention = detectSignConvention(groups, answers);
  const questions = new Map<DirectionSubject, CsvQuestion>();
  const directions = new Map<string, DirectionAnswer | undefined>();

  for (const group of groups) {
    const { firstRow, firstAmount } = group;
    const askQuestion: AskQuestion = (subject, provenAnswer) => {
      const answer = answers.directions?.[subject] ?? provenAnswer;
      const isLabel = isLabelSubject(subject);
      const isOverLimit = isLabel && questions.size >= MAX_LABEL_QUESTION_COUNT;
      if (!questions.has(subject) && !isOverLimit) {
        questions.set(subject, {
          code: 'ambiguousDirection',
          subject,
          lineNumber: firstRow.record.lineNumber,
          value: isLabel ? firstRow.typeCell : firstAmount.cell,
          answer,
        });
      }
      return answer;
    };
    directions.set(
      getGroupKey(firstRow, firstAmount),
      resolveGroup(group, convention, askQuestion),
    );
  }
  return {
    questions: [...questions.values()],
    getDirection: (row, amount) =>
      answers.directions?.[`label:${row.typeLabel}`] === 'skip'
        ? 'skip'
        : directions.get(getGroupKey(row, amount)),
  };
}

function resolveGroup(
  { statedType, isNegative, firstRow: { typeLabel } }: AmountGroup,
  { hasTypeLabels, isSigned, hasPositiveOut }: SignConvention,
  askQuestion: AskQuestion,
): DirectionAnswer | undefined {
  if (statedType === 'in') {
    return isNegative ? askQuestion('negativeIn') : 'in';
  }
  if (statedType === undefined && isSigned) {
    const isPositiveIn = askQuestion('signed', 'in') === 'in';
    return isNegative === isPositiveIn ? 'out' : 'in';
  }
  if (isNegative) {
    // A minus on every cost is a convention. On only some, it may be a refund.
    return hasPositiveOut ? askQuestion('negativeOut') : 'out';
  }
  if (statedType === 'out') {
    return 'out';
  }
  if (!hasTypeLabels) {
    return askQuestion('unsigned');
  }
  return typeLabel === '' ? undefined : askQuestion(`label:${typeLabel}`);
}

function detectSignConvention(
  groups: readonly AmountGroup[],
  { directions = {} }: CsvAnswers,
): SignConvention {
  const statedGroups = groups.filter(group => group.statedType !== undefined);
  // Where types are stated, only those rows can prove what a minus means.
  const provingGroups = statedGroups.length > 0 ? statedGroups : groups;
  return {
    hasTypeLabels: groups.some(group => group.firstRow.typeLabel !== ''),
    isSigned:
      provingGroups.some(group => group.isNegative) &&
      statedGroups.every(
        group => group.isNegative === (group.statedType === 'out'),
      ),
    hasPositiveOut: groups.some(
      ({ statedType, isNegative, firstRow }) =>
        !isNegative &&
        (statedType ?? directions[`label:${firstRow.typeLabel}`]) === 'out',
    ),
  };
}

/** Beside an unknown label such as `Cash`, `Debit` may name a card. */
function discardCardTypes(groups: AmountGroup[]): AmountGroup[] {
  const hasUnknownLabel = groups.some(
    group => !group.statedType && group.firstRow.typeLabel !== '',
  );
  return groups.map(group =>
    hasUnknownLabel && CARD_LABELS.includes(group.firstRow.typeLabel)
      ? { ...group, statedType: undefined }
      : group,
  );
}
