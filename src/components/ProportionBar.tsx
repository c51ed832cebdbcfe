import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../styles/metrics';
import { useTheme } from '../styles/ThemeContext';
import type { ColorName } from '../styles/themes';

interface ProportionBarProps {
  /** From 0 to 1. */
  fraction: number;
  color: ColorName;
  trackColor?: ColorName;
}

/** Decorative: the text beside it states the figure. */
export function ProportionBar({
  fraction,
  color,
  trackColor = 'surfaceMuted',
}: ProportionBarProps): ReactNode {
  const { colors } = useTheme();
  const percent = Math.min(1, Math.max(0, fraction)) * 100;
  return (
    <View style={[styles.bar, { backgroundColor: colors[trackColor] }]}>
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radius.round, overflow: 'hidden' },
});
