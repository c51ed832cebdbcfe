import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../styles/metrics';

interface ChipRowProps {
  /** The parent's horizontal padding. */
  inset?: number;
  children: ReactNode;
}

/** Chips that scroll sideways across the padding of the parent. */
export function ChipRow({
  inset = spacing.gutter,
  children,
}: ChipRowProps): ReactNode {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.scroll, { marginHorizontal: -inset }]}
      contentContainerStyle={[styles.content, { paddingHorizontal: inset }]}>
      {children}
    </ScrollView>
  );
}

// The vertical padding keeps shadows and touch areas inside the scroll view.
const styles = StyleSheet.create({
  scroll: {
    flexGrow: 0,
    flexShrink: 0,
    marginVertical: -spacing.sm,
  },
  content: {
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
