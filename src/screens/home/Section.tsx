import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SplitRow } from '../../components/layout/SplitRow';
import { spacing } from '../../styles/metrics';

interface SectionProps {
  title: string;
  /** A control at the end of the heading. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <SplitRow>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {action}
      </SplitRow>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.sm },
});
