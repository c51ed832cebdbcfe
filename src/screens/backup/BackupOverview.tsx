import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/list/Row';
import { RowsShimmer } from '../../components/list/RowsShimmer';
import { LoadError } from '../../components/LoadError';
import {
  useBackupStatus,
  useJournalSummary,
} from '../../hooks/backup/useBackup';
import { useJournalRefresh } from '../../hooks/journal/useJournalRefresh';
import { BackupStatusCard } from './BackupStatusCard';
import { SummaryGroup } from './SummaryGroup';

/** The time of the last backup, and what the next one would hold. */
export function BackupOverview(): ReactNode {
  const { t } = useTranslation();
  const refreshJournal = useJournalRefresh();
  const status = useBackupStatus();
  const summary = useJournalSummary();

  if (status.isError || summary.isError) {
    return (
      <LoadError
        title={t('backup.status.loadFailed')}
        onRetry={refreshJournal}
      />
    );
  }
  return (
    <>
      <BackupStatusCard status={status.data} />
      {summary.data ? (
        <SummaryGroup
          title={t('backup.contents.title')}
          footnote={t('backup.contents.footnote')}
          summary={summary.data}>
          <Row
            icon="store"
            title={summary.data.businessName}
            subtitle={t('backup.contents.details')}
          />
        </SummaryGroup>
      ) : (
        <RowsShimmer rowCount={3} />
      )}
    </>
  );
}
