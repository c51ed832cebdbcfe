import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SplitRow } from '../../components/layout/SplitRow';
import { ProportionBar } from '../../components/ProportionBar';
import {
  calculateFraction,
  findMaxAmount,
  getAbsoluteAmount,
} from '../../domain/figures/ratios';
import { useMoney } from '../../hooks/locale/useMoney';
import { spacing } from '../../styles/metrics';
import type { ColorName } from '../../styles/themes';

export interface ComparisonBar {
  label: string;
  amountMinor: bigint;
  color: ColorName;
}

interface ComparisonBarsProps {
  bars: readonly ComparisonBar[];
  /** The amount that fills a bar. Defaults to the largest one. */
  maxMinor?: bigint;
  isOnInverseSurface?: boolean;
}

/** Labelled amounts on one scale. Bars show absolute values. */
export function ComparisonBars({
  bars,
  maxMinor = findMaxAmount(bars.map(bar => getAbsoluteAmount(bar.amountMinor))),
  isOnInverseSurface = false,
}: ComparisonBarsProps): ReactNode {
  const { formatMoney } = useMoney();
  return (
    <View style={styles.bars}>
      {bars.map(({ label, amountMinor, color }) => (
        <View key={label} style={styles.bar}>
          <SplitRow>
            <AppText
              variant="label"
              color={
                isOnInverseSurface ? 'onInverseSecondary' : 'textSecondary'
              }
              style={styles.text}>
              {label}
            </AppText>
            <AppText
              variant="label"
              color={isOnInverseSurface ? 'onInverse' : 'textPrimary'}
              style={styles.text}>
              {formatMoney(amountMinor)}
            </AppText>
          </SplitRow>
          <ProportionBar
            fraction={Math.abs(calculateFraction(amountMinor, maxMinor))}
            color={color}
            trackColor={isOnInverseSurface ? 'inverseTrack' : 'surfaceMuted'}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { gap: spacing.md },
  bar: { gap: spacing.xs },
  text: { flexShrink: 1 },
});
