import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { GradientFill } from '../../components/GradientFill';
import { IconBadge } from '../../components/IconBadge';
import { Shimmer } from '../../components/Shimmer';
import type { BackupStatus } from '../../domain/backup/backup';
import { BAR_MAX_FONT_SCALE, radius, spacing } from '../../styles/metrics';
import { useBackupAgeFormat } from './useBackupAgeFormat';
import { useInstantFormat } from './useInstantFormat';

const CARD_HEIGHT = 112;

interface BackupStatusCardProps {
  /** Undefined while loading. */
  status: BackupStatus | undefined;
}

export function BackupStatusCard({ status }: BackupStatusCardProps): ReactNode {
  const { t } = useTranslation();
  const formatBackupAge = useBackupAgeFormat();
  const formatInstant = useInstantFormat();

  if (status === undefined) {
    return <Shimmer height={CARD_HEIGHT} borderRadius={radius.card} />;
  }
  const { lastBackupAt } = status;
  return (
    <View accessible style={styles.card}>
      <GradientFill variant={lastBackupAt ? 'header' : 'loss'} />
      <View style={styles.text}>
        <AppText variant="label">{t('backup.status.label')}</AppText>
        <AppText variant="title" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {formatBackupAge(lastBackupAt)}
        </AppText>
        <AppText variant="caption">
          {lastBackupAt
            ? formatInstant(lastBackupAt)
            : t('backup.status.never')}
        </AppText>
      </View>
      <IconBadge
        icon="shield-halved"
        size={52}
        shape="square"
        color="inverseAccent"
        backgroundColor="inverseSurface"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: CARD_HEIGHT,
    padding: spacing.gutter,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  text: { flex: 1 },
});
