import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import {
  calculateProfitChange,
  type Comparison,
  type ProfitTrend,
} from '../../domain/figures/comparison';
import type {
  CurrentOverview,
  StaleOverview,
} from '../../domain/figures/overview';
import { useLocale } from '../../hooks/locale/useLocale';
import { useMoney } from '../../hooks/locale/useMoney';
import { spacing } from '../../styles/metrics';
import { useBaselineText } from './useBaselineText';
import { useLastUpdatedText } from './useLastUpdatedText';

const TREND_ICONS: Record<ProfitTrend, IconName> = {
  same: 'equals',
  more: 'arrow-trend-up',
  recovered: 'arrow-trend-up',
  smallerLoss: 'arrow-trend-up',
  less: 'arrow-trend-down',
  worse: 'arrow-trend-down',
};

interface ProfitCaptionProps {
  overview: CurrentOverview | StaleOverview;
}

/** The line below the profit: its age, its change or the dates that it covers. */
export function ProfitCaption({ overview }: ProfitCaptionProps): ReactNode {
  const { t } = useTranslation();
  const { formatRange } = useLocale();
  const lastUpdatedText = useLastUpdatedText(overview.figures);

  if (overview.status === 'stale') {
    return <AppText variant="label">{lastUpdatedText}</AppText>;
  }
  const { figures, range, isJournalEmpty } = overview;
  if (figures.comparison) {
    return <ProfitChange comparison={figures.comparison} />;
  }
  return (
    <AppText variant="label">
      {isJournalEmpty ? t('home.profitDefinition') : formatRange(range)}
    </AppText>
  );
}

function ProfitChange({ comparison }: { comparison: Comparison }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useMoney();
  const baseline = useBaselineText('home', comparison);
  const { trend, differenceMinor } = calculateProfitChange(comparison);
  return (
    <View style={styles.change}>
      <Icon name={TREND_ICONS[trend]} size={13} />
      <AppText variant="label" style={styles.changeText}>
        {t(`home.profitChange.${trend}`, {
          amount: formatMoney(differenceMinor),
          baseline,
        })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  change: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  changeText: { flexShrink: 1 },
});
