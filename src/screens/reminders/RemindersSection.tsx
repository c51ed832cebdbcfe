import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { RowsShimmer } from '../../components/list/RowsShimmer';
import { SectionLabel } from '../../components/list/SectionLabel';
import { useJournalRefresh } from '../../hooks/journal/useJournalRefresh';
import {
  useNotificationPermission,
  useReminderSettings,
} from '../../hooks/reminders/useReminderSettings';
import { spacing } from '../../styles/metrics';
import { ReminderControls } from './ReminderControls';

export function RemindersSection(): ReactNode {
  const { t } = useTranslation();
  const settings = useReminderSettings();
  const permission = useNotificationPermission();
  // Unlike a refetch, it also repeats the reminder sync, which failed as well.
  const refreshJournal = useJournalRefresh();

  function renderContent(): ReactNode {
    if (settings.isError || permission.isError) {
      return (
        <Banner
          tone="warning"
          message={t('reminders.loadFailed')}
          action={{
            label: t('shared.retry'),
            onPress: () =>
              Promise.all([refreshJournal(), permission.refetch()]),
          }}
        />
      );
    }
    return settings.data && permission.data ? (
      <ReminderControls settings={settings.data} permission={permission.data} />
    ) : (
      <RowsShimmer rowCount={2} />
    );
  }

  return (
    <View style={styles.section}>
      <SectionLabel>{t('reminders.title')}</SectionLabel>
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
