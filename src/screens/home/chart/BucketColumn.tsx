import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../../components/AppPressable';
import { AxisText } from '../../../components/AxisText';
import {
  getBucketLabels,
  getParentLabels,
} from '../../../domain/figures/bucketLabels';
import type {
  BucketUnit,
  ChartBucket,
  ChartSeries,
} from '../../../domain/figures/chartBuckets';
import { useLocale } from '../../../hooks/locale/useLocale';
import { useMoney } from '../../../hooks/locale/useMoney';
import { spacing } from '../../../styles/metrics';
import { useTheme } from '../../../styles/ThemeContext';
import { PLOT_HEIGHT, type PlotLayout } from './chartMetrics';
import { useBucketTitleFormat } from './useBucketTitleFormat';

/** The column width that the longest full label of each unit needs. */
const LABEL_WIDTHS: Record<BucketUnit, number> = {
  day: 29,
  week: 38,
  month: 29,
};

interface BucketColumnProps {
  series: ChartSeries;
  bucket: ChartBucket;
  layout: PlotLayout;
  isSelected: boolean;
  onPress(): void;
}

/** A bucket's touch target, highlight, axis label and text equivalent. */
export function BucketColumn({
  series,
  bucket,
  layout: { bucketWidth, isScrollable },
  isSelected,
  onPress,
}: BucketColumnProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useLocale();
  const { formatMoney } = useMoney();
  const { unit } = series;
  const formatBucketTitle = useBucketTitleFormat(unit);
  const labels = getBucketLabels(unit, bucket.range, formatDate);
  const parentLabels = getParentLabels(series, bucket, formatDate);
  const isHighlighted = isSelected && series.buckets.length > 1;
  const labelKey = bucketWidth < LABEL_WIDTHS[unit] ? 'shortLabel' : 'label';

  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      aria-label={t('home.chart.bucketLabel', {
        dates: formatBucketTitle(bucket.range),
        moneyIn: formatMoney(bucket.inMinor),
        moneyOut: formatMoney(bucket.outMinor),
      })}
      onPress={onPress}
      style={{ width: bucketWidth }}>
      <View
        style={[
          styles.highlight,
          isHighlighted && { backgroundColor: colors.infoBackground },
        ]}
      />
      <View style={styles.labels}>
        <AxisText isSelected={isSelected}>{labels[labelKey]}</AxisText>
        {parentLabels && (parentLabels.isFirst || isScrollable) && (
          <AxisText>{parentLabels[labelKey]}</AxisText>
        )}
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  highlight: {
    height: PLOT_HEIGHT,
    borderTopLeftRadius: spacing.sm,
    borderTopRightRadius: spacing.sm,
    opacity: 0.7,
  },
  // Wider than a narrow column, so that a label overflows it without wrapping.
  labels: {
    width: 44,
    alignSelf: 'center',
    alignItems: 'center',
    marginTop: spacing.sm,
  },
});
