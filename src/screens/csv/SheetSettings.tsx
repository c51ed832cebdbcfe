import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../components/list/LinkRow';
import { RowGroup } from '../../components/list/RowGroup';
import { EDITABLE_ROLES } from '../../domain/csv/columnMapping';
import type { ImportDraft, ImportStep } from '../../workflows/csv/importSteps';
import type { ImportReview } from '../../workflows/csv/reviewImport';
import { AnswerRow } from './AnswerRow';
import { useColumnOptions, useUnusedColumnsText } from './useColumnOptions';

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
  const columns = useColumnOptions(draft.sheet);
  const footnote = useUnusedColumnsText(draft.sheet, columnMapping);

  return (
    <RowGroup title={t('csv.review.reading')} footnote={footnote}>
      {EDITABLE_ROLES.map(role => {
        const column = columns.find(
          ({ value }) => value === columnMapping[role],
        );
        return (
          column && (
            <LinkRow
              key={role}
              title={t(`csv.columns.roles.${role}`)}
              value={t('csv.review.column', { name: column.title })}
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
