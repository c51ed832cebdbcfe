import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Card } from '../../../components/Card';
import {
  createChartSeries,
  findDefaultBucketIndex,
} from '../../../domain/figures/chartBuckets';
import { type DateRange, getRangeKey } from '../../../domain/localDate';
import type { DailyTotals } from '../../../domain/totals';
import { useCalendar } from '../../../hooks/locale/useCalendar';
import { spacing } from '../../../styles/metrics';
import { Section } from '../Section';
import { BarChart } from './BarChart';
import { BucketSummary } from './BucketSummary';

interface ChartSectionProps {
  dailyTotals: readonly DailyTotals[];
  range: DateRange;
}

export function ChartSection(props: ChartSectionProps): ReactNode {
  const { t } = useTranslation();
  // A new range resets the selection, the scroll position and the animation.
  const rangeKey = getRangeKey(props.range);
  return (
    <Section title={t('home.chart.title')}>
      <ChartCard key={rangeKey} {...props} />
    </Section>
  );
}

function ChartCard({ dailyTotals, range }: ChartSectionProps): ReactNode {
  const calendar = useCalendar();
  const windowWidth = useSafeAreaFrame().width;
  const series = useMemo(
    () => createChartSeries(dailyTotals, range, calendar),
    [dailyTotals, range, calendar],
  );
  const { unit, buckets } = series;
  const [pressedIndex, setPressedIndex] = useState<number | null>(null);
  // Deleting a future entry can remove the bucket that was pressed.
  const selectedIndex =
    pressedIndex !== null && pressedIndex < buckets.length
      ? pressedIndex
      : findDefaultBucketIndex(buckets, calendar.today);
  const selectedBucket = buckets[selectedIndex];

  return (
    <Card style={styles.card}>
      {selectedBucket && <BucketSummary unit={unit} bucket={selectedBucket} />}
      <BarChart
        // The scroll offset is in points, so a new width invalidates it.
        key={windowWidth}
        series={series}
        selectedIndex={selectedIndex}
        onSelect={setPressedIndex}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
});
