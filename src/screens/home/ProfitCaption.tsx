import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import {
  calculateProfitChange,
  type ChangeDirection,
  type Comparison,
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

const DIRECTION_ICONS: Record<ChangeDirection, IconName> = {
  up: 'arrow-trend-up',
  down: 'arrow-trend-down',
  none: 'equals',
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
  const { comparison, entryCount } = figures;
  if (comparison) {
    return (
      <ProfitChange
        comparison={comparison}
        hasFutureEntries={entryCount > comparison.currentTotals.entryCount}
      />
    );
  }
  return (
    <AppText variant="label">
      {isJournalEmpty ? t('home.profitDefinition') : formatRange(range)}
    </AppText>
  );
}

interface ProfitChangeProps {
  comparison: Comparison;
  /** If true, the displayed profit includes entries that `comparison` omits. */
  hasFutureEntries: boolean;
}

function ProfitChange({
  comparison,
  hasFutureEntries,
}: ProfitChangeProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useMoney();
  const baseline = useBaselineText('home', comparison);
  const { trend, direction, differenceMinor } =
    calculateProfitChange(comparison);
  const values = { amount: formatMoney(differenceMinor), baseline };
  return (
    <View style={styles.change}>
      <Icon name={DIRECTION_ICONS[direction]} size={13} />
      <AppText variant="label" style={styles.changeText}>
        {hasFutureEntries
          ? t(`home.profitChangeToDate.${direction}`, values)
          : t(`home.profitChange.${trend}`, values)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  change: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  changeText: { flexShrink: 1 },
});
