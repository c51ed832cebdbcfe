import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ProgressCard } from '../../components/ProgressCard';
import type { DateRange } from '../../domain/localDate';
import { useStatementExport } from '../../hooks/statement/useStatementExport';

/** With fewer entries, the progress bar would show too briefly to be read. */
const MIN_PROGRESS_ENTRY_COUNT = 1000;

interface ExportActionsProps {
  range: DateRange;
  entryCount: number;
  isDisabled: boolean;
}

export function ExportActions({
  range,
  entryCount,
  isDisabled,
}: ExportActionsProps): ReactNode {
  const { t } = useTranslation();
  const { isExporting, hasFailed, percent, startExport } =
    useStatementExport(range);

  if (isExporting && percent < 100 && entryCount >= MIN_PROGRESS_ENTRY_COUNT) {
    return <ProgressCard label={t('statement.preparing')} percent={percent} />;
  }
  return (
    <>
      {hasFailed && (
        <Banner
          tone="danger"
          message={t('statement.failed')}
          action={{ label: t('shared.retry'), onPress: startExport }}
        />
      )}
      <Button
        icon="file-pdf"
        label={t(isExporting ? 'statement.rendering' : 'statement.share')}
        isBusy={isExporting}
        isDisabled={isDisabled}
        onPress={startExport}
      />
    </>
  );
}
