import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/metrics';
import { AppText } from '../AppText';
import { SectionLabel } from './SectionLabel';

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
