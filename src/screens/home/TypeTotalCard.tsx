import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ENTRY_TYPE_STYLES } from '../../components/entryTypeStyles';
import { FittedText } from '../../components/FittedText';
import { IconBadge } from '../../components/IconBadge';
import { SplitRow } from '../../components/layout/SplitRow';
import { Shimmer } from '../../components/Shimmer';
import { Tag } from '../../components/Tag';
import type { EntryType } from '../../domain/entry';
import type { Overview } from '../../domain/figures/overview';
import { calculatePercentChange } from '../../domain/figures/ratios';
import { getTypeTotal } from '../../domain/totals';
import { useMoney } from '../../hooks/locale/useMoney';
import { spacing } from '../../styles/metrics';
import { useOpenActivity } from '../activity/useOpenActivity';
import { useLastUpdatedText } from './useLastUpdatedText';

interface TypeTotalCardProps {
  type: EntryType;
  overview: Overview;
}

export function TypeTotalCard({
  type,
  overview,
}: TypeTotalCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useMoney();
  const openActivity = useOpenActivity();
  const { status, figures, range } = overview;
  const change = usePercentChangeText(type, overview);
  const lastUpdatedText = useLastUpdatedText(figures);
  const label = t(`shared.entryTypes.${type}`);
  const amount = figures
    ? formatMoney(getTypeTotal(figures, type))
    : t('home.stale.noAmount');
  const detail = status === 'stale' ? lastUpdatedText : change?.description;

  return (
    <AppPressable
      aria-label={[label, amount, detail].filter(Boolean).join(', ')}
      aria-busy={status === 'loading'}
      accessibilityHint={t('home.openEntriesHint')}
      onPress={() => openActivity({ type, range })}
      style={styles.fill}>
      <Card style={styles.fill}>
        <SplitRow>
          <IconBadge size={28} {...ENTRY_TYPE_STYLES[type].badge} />
          {change && <Tag label={change.badge} />}
        </SplitRow>
        <AppText variant="caption" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        {status === 'loading' ? (
          <View style={styles.shimmer}>
            <Shimmer width="80%" height={18} />
          </View>
        ) : (
          <FittedText variant="heading">{amount}</FittedText>
        )}
        {status === 'stale' && (
          <AppText variant="caption" color="textSecondary">
            {lastUpdatedText}
          </AppText>
        )}
      </Card>
    </AppPressable>
  );
}

/**
 * Returns null without a base to compare with, if the change rounds to 0%, or
 * if the total of `type` includes future entries, which the comparison omits.
 */
function usePercentChangeText(
  type: EntryType,
  overview: Overview,
): { badge: string; description: string } | null {
  const { t } = useTranslation();
  if (overview.status !== 'current' || !overview.figures.comparison) {
    return null;
  }
  const { currentTotals, previousTotals } = overview.figures.comparison;
  const currentMinor = getTypeTotal(currentTotals, type);
  const hasFutureEntries = getTypeTotal(overview.figures, type) > currentMinor;
  const change = calculatePercentChange(
    currentMinor,
    getTypeTotal(previousTotals, type),
  );
  if (change === null || change === 0 || hasFutureEntries) {
    return null;
  }
  const direction = change > 0 ? 'up' : 'down';
  const percent = Math.abs(change);
  return {
    badge: t(`home.percentChange.${direction}.badge`, { percent }),
    description: t(`home.percentChange.${direction}.description`, { percent }),
  };
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  label: { marginTop: 10 },
  shimmer: { paddingVertical: spacing.xs },
});
