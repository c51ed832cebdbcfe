import type { ReactNode } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { calculateProfitChange } from '../../domain/figures/comparison';
import type { ProfitChangeInsight } from '../../domain/insights/insights';
import type { DateRange } from '../../domain/localDate';
import { calculateProfit, type Totals } from '../../domain/totals';
import { useCompactRangeFormat } from '../../hooks/figures/useCompactRangeFormat';
import { useMoney } from '../../hooks/locale/useMoney';
import { radius, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/ThemeContext';
import type { ColorName } from '../../styles/themes';
import { fontFamily } from '../../styles/typography';
import { useOpenActivity } from '../activity/useOpenActivity';
import { useBaselineText } from '../home/useBaselineText';
import { type ComparisonBar, ComparisonBars } from './ComparisonBars';

/** Keeps the longest amount on one line of the narrowest screen. */
const SENTENCE_MAX_FONT_SCALE = 1.4;

export function ProfitChangeCard({
  comparison,
  filter,
}: ProfitChangeInsight): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMoney } = useMoney();
  const formatCompactRange = useCompactRangeFormat();
  const openActivity = useOpenActivity();
  const baseline = useBaselineText('insights', comparison);
  const { currentRange, currentTotals, previousRange, previousTotals } =
    comparison;
  const { trend, direction, differenceMinor } =
    calculateProfitChange(comparison);
  const isDecline = direction === 'down';

  function createBar(
    range: DateRange,
    totals: Totals,
    profitColor: ColorName,
  ): ComparisonBar {
    const amountMinor = calculateProfit(totals);
    const color = amountMinor < 0n ? 'moneyOutFill' : profitColor;
    return { label: formatCompactRange(range), amountMinor, color };
  }
  const bars = [
    createBar(currentRange, currentTotals, 'moneyInFill'),
    createBar(previousRange, previousTotals, 'accentFill'),
  ];

  return (
    <AppPressable
      accessibilityHint={t('home.openEntriesHint')}
      onPress={() => openActivity(filter)}
      style={styles.card}>
      <AppText
        variant="heading"
        weight="medium"
        color="onInverse"
        maxFontSizeMultiplier={SENTENCE_MAX_FONT_SCALE}>
        <Trans
          i18nKey={`insights.profitChange.${trend}`}
          values={{ amount: formatMoney(differenceMinor), baseline }}
          components={{
            strong: (
              <Text style={[styles.strong, isDecline && styles.decline]} />
            ),
          }}
        />
      </AppText>
      <ComparisonBars isOnInverseSurface bars={bars} />
    </AppPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.gutter,
    borderRadius: radius.card,
    backgroundColor: colors.inverseSurface,
  },
  strong: { fontFamily: fontFamily.bold, color: colors.inverseAccent },
  decline: { color: colors.moneyOutFill },
}));
