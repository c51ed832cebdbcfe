import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles/metrics';
import { AppText } from './AppText';
import { Card } from './Card';
import { ProportionBar } from './ProportionBar';
import { useAnnouncement } from './useAnnouncement';

interface ProgressCardProps {
  label: string;
  percent: number;
}

export function ProgressCard({ label, percent }: ProgressCardProps): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(label);
  return (
    <Card
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.card}>
      <View style={styles.labels}>
        <AppText variant="bodyStrong" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="label" color="textSecondary">
          {t('shared.percent', { percent })}
        </AppText>
      </View>
      <ProportionBar fraction={percent / 100} color="moneyInFill" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  labels: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
