import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Shimmer } from '../../components/Shimmer';
import type { EntryFilter } from '../../domain/entry';
import { calculateProfit } from '../../domain/totals';
import { useFilteredTotals } from '../../hooks/activity/useActivityQueries';
import { useCountOptions } from '../../hooks/locale/useCountOptions';
import { useMoney } from '../../hooks/locale/useMoney';
import {
  BAR_MAX_FONT_SCALE,
  minHeight,
  radius,
  spacing,
} from '../../styles/metrics';
import { createThemedStyles } from '../../styles/ThemeContext';

interface FilterSummaryProps {
  filter: EntryFilter;
  hasFirstPage: boolean;
}

/** The count and the net of all entries that match `filter`. */
export function FilterSummary({
  filter,
  hasFirstPage,
}: FilterSummaryProps): ReactNode {
  const { t } = useTranslation();
  const getCountOptions = useCountOptions();
  const { formatMoney } = useMoney();
  const styles = useStyles();
  const query = useFilteredTotals(filter, hasFirstPage);

  if (query.isPending || query.isFetching) {
    return (
      <View style={styles.summary}>
        <Shimmer width={80} height={14} />
        <Shimmer width={96} height={14} />
      </View>
    );
  }
  if (query.isError) {
    return (
      <Banner
        tone="warning"
        message={t('activity.summaryFailed')}
        action={{ label: t('shared.retry'), onPress: query.refetch }}
      />
    );
  }
  const totals = query.data;
  return (
    <View accessible aria-live="polite" style={styles.summary}>
      <AppText variant="label" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {t('shared.entryCount', getCountOptions(totals.entryCount))}
      </AppText>
      <AppText
        weight="bold"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.total}>
        {formatMoney(calculateProfit(totals), { showPlusSign: true })}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    minHeight: minHeight.field,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.infoBackground,
  },
  total: { maxWidth: '100%' },
}));
