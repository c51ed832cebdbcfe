import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { calculateAxisMaximum } from '../../../domain/figures/chartAxis';
import type { ChartSeries } from '../../../domain/figures/chartBuckets';
import { spacing } from '../../../styles/metrics';
import { AmountAxis } from './AmountAxis';
import { BarCanvas } from './BarCanvas';
import { BucketColumn } from './BucketColumn';
import { AXIS_WIDTH, calculatePlotLayout } from './chartMetrics';

/** The screen's gutters, the card's padding and the amount axis. */
const WIDTH_OUTSIDE_PLOT = 2 * (spacing.gutter + spacing.lg) + AXIS_WIDTH;

interface BarChartProps {
  series: ChartSeries;
  selectedIndex: number;
  onSelect(index: number): void;
}

/**
 * A virtualised list of columns takes the presses and the scrolling, and one
 * canvas of the visible size draws the bars over it. A canvas as wide as
 * decades of months would exceed the GPU's texture size.
 */
export function BarChart({
  series,
  selectedIndex,
  onSelect,
}: BarChartProps): ReactNode {
  const { t } = useTranslation();
  const { buckets } = series;
  const plotWidth = useSafeAreaFrame().width - WIDTH_OUTSIDE_PLOT;
  const layout = calculatePlotLayout(plotWidth, buckets.length);
  const { bucketWidth, isScrollable } = layout;
  const visibleCount = Math.round(plotWidth / bucketWidth);
  const maximumMinor = calculateAxisMaximum(buckets);
  const [initialIndex] = useState(
    isScrollable ? Math.max(0, selectedIndex - visibleCount + 2) : 0,
  );
  const scrollOffset = useSharedValue(initialIndex * bucketWidth);
  const handleScroll = useAnimatedScrollHandler(event => {
    scrollOffset.set(event.contentOffset.x);
  });

  return (
    <View style={styles.chart}>
      <AmountAxis maximumMinor={maximumMinor} />
      <View
        role="radiogroup"
        aria-label={t('home.chart.title')}
        style={styles.plot}>
        <Animated.FlatList
          horizontal
          data={buckets}
          keyExtractor={bucket => bucket.range.start}
          getItemLayout={(_, index) => ({
            index,
            length: bucketWidth,
            offset: index * bucketWidth,
          })}
          initialScrollIndex={initialIndex}
          initialNumToRender={visibleCount}
          windowSize={5}
          scrollEnabled={isScrollable}
          overScrollMode="never"
          showsHorizontalScrollIndicator={false}
          onScroll={handleScroll}
          renderItem={({ item: bucket, index }) => (
            <BucketColumn
              series={series}
              bucket={bucket}
              layout={layout}
              isSelected={index === selectedIndex}
              onPress={() => onSelect(index)}
            />
          )}
        />
        <BarCanvas
          buckets={buckets}
          maximumMinor={maximumMinor}
          plotWidth={plotWidth}
          bucketWidth={bucketWidth}
          scrollOffset={scrollOffset}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  plot: { flex: 1 },
});
