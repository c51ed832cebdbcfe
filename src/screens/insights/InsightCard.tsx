import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import type { EntryFilter } from '../../domain/entry';
import type { Insight } from '../../domain/insights/insights';
import { spacing } from '../../styles/metrics';
import { useOpenActivity } from '../activity/useOpenActivity';

type CardKind = Exclude<Insight['kind'], 'changeVsPrevious'>;

const BADGES: Record<CardKind, ComponentProps<typeof IconBadge>> = {
  topSource: { icon: 'trophy', backgroundColor: 'moneyInBackground' },
  topCost: { icon: 'basket-shopping', backgroundColor: 'dangerBackground' },
  bestDay: { icon: 'calendar-check', backgroundColor: 'infoBackground' },
  margin: { icon: 'piggy-bank', backgroundColor: 'moneyInBackground' },
  strongestWeekday: {
    icon: 'calendar-week',
    backgroundColor: 'infoBackground',
  },
  risingCost: { icon: 'arrow-trend-up', backgroundColor: 'warningBackground' },
};

interface InsightCardProps {
  kind: CardKind;
  filter: EntryFilter;
  sentence: ReactNode;
  /** The graphic. */
  children: ReactNode;
}

export function InsightCard({
  kind,
  filter,
  sentence,
  children,
}: InsightCardProps): ReactNode {
  const { t } = useTranslation();
  const openActivity = useOpenActivity();
  return (
    <AppPressable
      accessibilityHint={t('home.openEntriesHint')}
      onPress={() => openActivity(filter)}>
      <Card style={styles.card}>
        <View style={styles.header}>
          <IconBadge size={28} {...BADGES[kind]} />
          <AppText variant="label" color="textSecondary" style={styles.label}>
            {t(`insights.labels.${kind}`)}
          </AppText>
          <Icon name="chevron-right" size={12} color="controlOutline" />
        </View>
        <AppText style={styles.sentence}>{sentence}</AppText>
        {children}
      </Card>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  label: { flex: 1 },
  sentence: { fontSize: 17, lineHeight: 24, marginBottom: spacing.xs },
});
