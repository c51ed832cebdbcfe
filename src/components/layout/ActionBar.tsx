import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../styles/metrics';
import { useTheme } from '../../styles/ThemeContext';

interface ActionBarProps extends Pick<ViewProps, 'onLayout' | 'children'> {
  backgroundColor: 'background' | 'surface';
  /** Adds a shadow that separates the bar from cards of the same colour. */
  isRaised?: boolean;
}

/** Holds a screen's main actions above the home indicator or the keyboard. */
export function ActionBar({
  backgroundColor,
  isRaised = false,
  ...viewProps
}: ActionBarProps): ReactNode {
  const { colors, cardShadow } = useTheme();
  const paddingBottom = Math.max(
    useSafeAreaInsets().bottom + spacing.xs,
    spacing.md,
  );
  return (
    <KeyboardStickyView
      {...viewProps}
      // The keyboard covers the bottom inset, so only the margin must remain.
      offset={{ opened: paddingBottom - spacing.md }}
      style={[
        styles.bar,
        { paddingBottom, backgroundColor: colors[backgroundColor] },
        isRaised && { boxShadow: cardShadow },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
});
