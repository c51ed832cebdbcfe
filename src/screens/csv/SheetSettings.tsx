import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../components/list/LinkRow';
import { RowGroup } from '../../components/list/RowGroup';
import { EDITABLE_ROLES } from '../../domain/csv/columnMapping';
import type { CsvQuestion } from '../../domain/csv/questions';
import type { ImportDraft, ImportStep } from '../../workflows/csv/importSteps';
import type { ImportReview } from '../../workflows/csv/reviewImport';
import { useColumnNames } from './useColumnNames';
import { useQuestionContent } from './useQuestionContent';

interface SheetSettingsProps {
  draft: ImportDraft;
  review: ImportReview;
  onEdit(step: ImportStep): void;
}

/** The column mapping and the answers in use. Each row opens its editor. */
export function SheetSettings({
  draft,
  review: { columnMapping, questions },
  onEdit,
}: SheetSettingsProps): ReactNode {
  const { t } = useTranslation();
  const columnNames = useColumnNames(draft.sheet);
  const usedIndexes = Object.values(columnMapping);
  const unusedNames = draft.sheet.columns
    .flatMap(({ name, sampleValue }, index) =>
      (name || sampleValue) && !usedIndexes.includes(index)
        ? [columnNames[index]]
        : [],
    )
    .join(', ');

  return (
    <RowGroup
      title={t('csv.review.reading')}
      footnote={
        unusedNames
          ? t('csv.review.unusedColumns', { names: unusedNames })
          : undefined
      }>
      {EDITABLE_ROLES.map(role => {
        const columnIndex = columnMapping[role];
        return (
          columnIndex !== undefined && (
            <LinkRow
              key={role}
              title={t(`csv.columns.roles.${role}`)}
              value={columnNames[columnIndex]}
              onPress={() => onEdit({ kind: 'columns', draft })}
            />
          )
        );
      })}
      {questions.map((question, index) => (
        <AnswerRow
          key={index}
          question={question}
          onPress={() => onEdit({ kind: 'question', draft, question })}
        />
      ))}
    </RowGroup>
  );
}

interface AnswerRowProps {
  question: CsvQuestion;
  onPress(): void;
}

function AnswerRow({ question, onPress }: AnswerRowProps): ReactNode {
  const { label, options } = useQuestionContent(question);
  const answer = options.find(option => option.value === question.answer);
  return <LinkRow title={label} value={answer?.title} onPress={onPress} />;
}
