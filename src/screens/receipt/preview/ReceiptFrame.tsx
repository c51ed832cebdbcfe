import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { radius, spacing } from '../../../styles/metrics';
import { ThemeContext } from '../../../styles/ThemeContext';
import { LIGHT_THEME } from '../../../styles/themes';

const ZIGZAG_PERIOD_COUNT = 24;
const ZIGZAG_PATH = `M0 0${'l1 1l1-1'.repeat(ZIGZAG_PERIOD_COUNT)}z`;

/**
 * Gives its children the light theme, rounded top corners and a zigzag bottom
 * edge. The decoration stays outside the captured view, which must be opaque.
 */
export function ReceiptFrame({ children }: PropsWithChildren): ReactNode {
  return (
    <View>
      <View style={styles.frame}>
        <ThemeContext value={LIGHT_THEME}>{children}</ThemeContext>
      </View>
      <Svg
        aria-hidden
        width="100%"
        height={spacing.sm}
        viewBox={`0 0 ${2 * ZIGZAG_PERIOD_COUNT} 1`}
        preserveAspectRatio="none"
        style={styles.edge}>
        <Path d={ZIGZAG_PATH} fill={LIGHT_THEME.colors.surface} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    boxShadow: LIGHT_THEME.cardShadow,
  },
  // The overlap hides a gap that pixel rounding can leave.
  edge: { zIndex: 1, marginTop: -StyleSheet.hairlineWidth },
});
