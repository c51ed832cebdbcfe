import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { GradientIcon } from '../../components/GradientIcon';
import { IconButton } from '../../components/IconButton';
import {
  useDismissBackupReminder,
  useIsBackupReminderDue,
} from '../../hooks/backup/useBackup';
import { useSnackbar } from '../../hooks/useSnackbar';
import { spacing } from '../../styles/metrics';

export function BackupReminder(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const isDue = useIsBackupReminderDue();
  const dismissal = useDismissBackupReminder();

  function dismissReminder(): Promise<void> {
    return dismissal
      .mutateAsync()
      .catch(() => showSnackbar(t('shared.saveFailed')));
  }

  if (!isDue) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <GradientIcon icon="shield-halved" size={40} />
      <View style={styles.content}>
        <AppText role="heading" variant="bodyStrong">
          {t('backup.reminder.title')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('backup.reminder.message')}
        </AppText>
        <Button
          size="small"
          label={t('backup.backUpNow')}
          onPress={() => navigation.navigate('Backup')}
          style={styles.action}
        />
      </View>
      <IconButton
        icon="xmark"
        size={32}
        label={t('backup.reminder.dismiss')}
        onPress={dismissReminder}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  content: { flex: 1 },
  action: { alignSelf: 'flex-start', marginTop: spacing.md },
});
