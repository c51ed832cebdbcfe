import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ProportionBar } from '../../components/ProportionBar';
import { useAnnouncement } from '../../components/useAnnouncement';
import { spacing } from '../../styles/metrics';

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
          {t('csv.percent', { percent })}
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
