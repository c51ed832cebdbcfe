import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/metrics';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { DividedList } from './DividedList';
import { SectionLabel } from './SectionLabel';

interface RowGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A card of divided rows. */
export function RowGroup({
  title,
  footnote,
  children,
}: RowGroupProps): ReactNode {
  return (
    <View style={styles.group}>
      {title !== undefined && <SectionLabel>{title}</SectionLabel>}
      <Card style={styles.card}>
        <DividedList>{children}</DividedList>
      </Card>
      {footnote !== undefined && (
        <AppText
          variant="caption"
          color="textSecondary"
          style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  card: { paddingVertical: 0 },
  footnote: { paddingHorizontal: spacing.xs },
});
