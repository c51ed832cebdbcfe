import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BAR_MAX_FONT_SCALE, radius, spacing } from '../styles/metrics';
import { useTheme } from '../styles/ThemeContext';
import type { ColorName } from '../styles/themes';
import { AppText } from './AppText';

interface TagProps {
  label: string;
  color?: ColorName;
  backgroundColor?: ColorName;
}

/** A short label in a pill, such as "+8%" or "Pro". */
export function Tag({
  label,
  color = 'textSecondary',
  backgroundColor = 'surfaceMuted',
}: TagProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.tag, { backgroundColor: colors[backgroundColor] }]}>
      <AppText
        variant="caption"
        weight="semiBold"
        color={color}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.round,
  },
});
