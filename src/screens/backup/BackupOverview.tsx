import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/list/Row';
import { RowsShimmer } from '../../components/list/RowsShimmer';
import { SectionLabel } from '../../components/list/SectionLabel';
import { LoadError } from '../../components/LoadError';
import {
  useBackupStatus,
  useJournalSummary,
} from '../../hooks/backup/useBackup';
import { useJournalRefresh } from '../../hooks/journal/useJournalRefresh';
import { spacing } from '../../styles/metrics';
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
      <View style={styles.contents}>
        <SectionLabel>{t('backup.contents.title')}</SectionLabel>
        {summary.data ? (
          <SummaryGroup summary={summary.data}>
            <Row
              icon="store"
              title={summary.data.businessName}
              subtitle={t('backup.contents.details')}
            />
          </SummaryGroup>
        ) : (
          <RowsShimmer rowCount={3} />
        )}
        <AppText
          variant="caption"
          color="textSecondary"
          style={styles.footnote}>
          {t('backup.contents.footnote')}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  contents: { gap: spacing.sm, marginBottom: spacing.sm },
  footnote: { paddingHorizontal: spacing.xs },
});
