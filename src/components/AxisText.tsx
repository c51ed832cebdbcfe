import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';

interface AxisTextProps {
  isSelected?: boolean;
  children: string;
}

/** Axis labels have fixed slots, so they do not scale. The summary does. */
export function AxisText({ isSelected, children }: AxisTextProps): ReactNode {
  return (
    <AppText
      variant="caption"
      weight={isSelected ? 'bold' : 'regular'}
      color={isSelected ? 'textPrimary' : 'textSecondary'}
      allowFontScaling={false}
      style={styles.text}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { fontSize: 12 },
});
