import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../styles/metrics';

interface BusyContentProps extends Pick<ViewProps, 'style' | 'children'> {
  isBusy: boolean;
}

/** A screen's content, which is dimmed and takes no input while `isBusy`. */
export function BusyContent({
  isBusy,
  style,
  children,
}: BusyContentProps): ReactNode {
  return (
    <View
      aria-hidden={isBusy}
      style={[styles.content, style, isBusy && styles.busy]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
  busy: { opacity: 0.4, pointerEvents: 'none' },
});
