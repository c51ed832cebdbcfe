import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Row } from '../../components/list/Row';
import { RowGroup } from '../../components/list/RowGroup';
import { TotalsCard } from '../../components/TotalsCard';
import { useCountOptions } from '../../hooks/locale/useCountOptions';
import { useLocale } from '../../hooks/locale/useLocale';
import type { ImportDraft } from '../../workflows/csv/importSteps';
import type { ImportReview } from '../../workflows/csv/reviewImport';
import { ActionHint } from './ActionHint';
import { AnswerRow } from './AnswerRow';
import { EntrySample } from './EntrySample';
import { type MatchAnswer, MatchQuestion } from './MatchQuestion';
import { OmittedRows } from './OmittedRows';
import { ReviewNotices } from './ReviewNotices';
import { SheetSettings } from './SheetSettings';
import { type StepProps, StepScreen } from './StepScreen';

interface ReviewStepProps extends StepProps {
  draft: ImportDraft;
  review: ImportReview;
}

export function ReviewStep({
  csvImport,
  draft,
  review,
}: ReviewStepProps): ReactNode {
  const { t } = useTranslation();
  const { formatRange } = useLocale();
  const getCountOptions = useCountOptions();
  const [matchAnswer, setMatchAnswer] = useState<MatchAnswer>();
  const { dateSpan, matchCount, rowQuestions } = review;
  const needsMatchAnswer = matchCount > 0 && matchAnswer === undefined;
  const selection = review[matchAnswer ?? 'withoutMatches'];
  const { entryCount } = selection.totals;
  const isEmpty = entryCount === 0 && !needsMatchAnswer;

  const actions = isEmpty ? (
    <Button
      label={t('shared.chooseAnotherFile')}
      onPress={() => csvImport.openStep({ kind: 'pick' })}
    />
  ) : (
    <>
      {csvImport.hasSaveFailed && (
        <Banner tone="danger" message={t('shared.saveFailed')} />
      )}
      {needsMatchAnswer && (
        <ActionHint>{t('csv.review.chooseMatches')}</ActionHint>
      )}
      <Button
        label={
          needsMatchAnswer
            ? t('csv.review.submitWithoutCount')
            : t('csv.review.submit', getCountOptions(entryCount))
        }
        isDisabled={needsMatchAnswer}
        onPress={() => csvImport.saveSelection(draft.fileName, selection)}
      />
    </>
  );

  return (
    <StepScreen csvImport={csvImport} actions={actions}>
      <RowGroup>
        <Row
          icon="file-csv"
          title={draft.fileName}
          subtitle={dateSpan ? formatRange(dateSpan) : undefined}
        />
      </RowGroup>
      <ReviewNotices review={review} />
      {matchCount > 0 && (
        <MatchQuestion
          matchCount={matchCount}
          answer={matchAnswer}
          onAnswer={setMatchAnswer}
        />
      )}
      {isEmpty && <Banner tone="info" message={t('csv.review.nothingNew')} />}
      {entryCount > 0 && (
        <TotalsCard title={t('csv.review.totals')} totals={selection.totals} />
      )}
      <OmittedRows kind="rowErrors" rows={review.rowErrors} />
      {rowQuestions.length > 0 && (
        <RowGroup title={t('csv.review.rowQuestions')}>
          {rowQuestions.map((question, index) => (
            <AnswerRow
              key={index}
              question={question}
              onPress={() =>
                csvImport.openStep({ kind: 'question', draft, question })
              }
            />
          ))}
        </RowGroup>
      )}
      {entryCount > 0 && <EntrySample entries={selection.entries} />}
      <SheetSettings
        draft={draft}
        review={review}
        onEdit={csvImport.openStep}
      />
      <OmittedRows kind="skippedRows" rows={review.skippedRows} />
    </StepScreen>
  );
}
