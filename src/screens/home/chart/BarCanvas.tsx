import { Canvas, Group, Rect, RoundedRect } from '@shopify/react-native-skia';
import { memo, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  type SharedValue,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { ENTRY_TYPE_STYLES } from '../../../components/entryTypeStyles';
import type { EntryType } from '../../../domain/entry';
import type { ChartBucket } from '../../../domain/figures/chartBuckets';
import { calculateFraction } from '../../../domain/figures/ratios';
import { getTypeTotal } from '../../../domain/totals';
import { MOTION_DURATION_MS } from '../../../styles/metrics';
import { useTheme } from '../../../styles/ThemeContext';
import { PLOT_HEIGHT } from './chartMetrics';

const GRID_LINE_OFFSETS = [0, PLOT_HEIGHT / 2, PLOT_HEIGHT - 1];
const BASELINE = { x: 0, y: PLOT_HEIGHT };
const BAR_TO_BUCKET_WIDTH_RATIO = 0.3;
const MAX_BAR_WIDTH = 28;
/** Keeps a small amount visible beside a much larger one. */
const MIN_BAR_HEIGHT = 3;

interface BarCanvasProps {
  buckets: readonly ChartBucket[];
  maximumMinor: bigint;
  plotWidth: number;
  bucketWidth: number;
  scrollOffset: SharedValue<number>;
}

export const BarCanvas = memo(function BarCanvasView({
  buckets,
  maximumMinor,
  plotWidth,
  bucketWidth,
  scrollOffset,
}: BarCanvasProps): ReactNode {
  const { colors } = useTheme();
  const heightScale = useSharedValue(0);
  const transform = useDerivedValue(() => [
    { translateX: -scrollOffset.get() },
    { scaleY: heightScale.get() },
  ]);
  const barWidth = Math.min(
    MAX_BAR_WIDTH,
    bucketWidth * BAR_TO_BUCKET_WIDTH_RATIO,
  );
  const barGap = barWidth / 5;
  const barRadius = barWidth / 3;

  useEffect(() => {
    heightScale.set(withTiming(1, { duration: MOTION_DURATION_MS }));
  }, [heightScale]);

  function renderBars(type: EntryType): ReactNode {
    const centerOffset = type === 'in' ? -barWidth - barGap / 2 : barGap / 2;
    return buckets.map((bucket, index) => {
      const amountMinor = getTypeTotal(bucket, type);
      if (amountMinor === 0n) {
        return null;
      }
      const fraction = calculateFraction(amountMinor, maximumMinor);
      const height = Math.max(MIN_BAR_HEIGHT, fraction * PLOT_HEIGHT);
      return (
        <RoundedRect
          key={bucket.range.start}
          x={(index + 0.5) * bucketWidth + centerOffset}
          y={PLOT_HEIGHT - height}
          width={barWidth}
          // The lower corners fall outside the canvas, leaving a square base.
          height={height + barRadius}
          r={barRadius}
          color={colors[ENTRY_TYPE_STYLES[type].fill]}
        />
      );
    });
  }

  return (
    <View aria-hidden style={styles.overlay}>
      <Canvas style={{ width: plotWidth, height: PLOT_HEIGHT }}>
        <Group color={colors.border}>
          {GRID_LINE_OFFSETS.map(y => (
            <Rect key={y} x={0} y={y} width={plotWidth} height={1} />
          ))}
        </Group>
        <Group origin={BASELINE} transform={transform}>
          {renderBars('in')}
          {renderBars('out')}
        </Group>
      </Canvas>
    </View>
  );
});

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
