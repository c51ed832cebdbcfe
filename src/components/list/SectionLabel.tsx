import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/metrics';
import { AppText } from '../AppText';

export function SectionLabel({ children }: { children: string }): ReactNode {
  return (
    <AppText
      role="heading"
      variant="label"
      weight="semiBold"
      color="textSecondary"
      style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.xs, paddingHorizontal: spacing.xs },
});
