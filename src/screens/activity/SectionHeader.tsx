import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SectionLabel } from '../../components/list/SectionLabel';
import { spacing } from '../../styles/metrics';

export interface SectionHeaderProps {
  title: string;
  value?: string;
}

export function SectionHeader({ title, value }: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <SectionLabel>{title}</SectionLabel>
      {value !== undefined && (
        <AppText variant="label" color="textSecondary" style={styles.value}>
          {value}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  value: { maxWidth: '100%', paddingHorizontal: spacing.xs },
});
