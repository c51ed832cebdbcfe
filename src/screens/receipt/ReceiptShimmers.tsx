import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Shimmer } from '../../components/Shimmer';
import { minHeight, radius, spacing } from '../../styles/metrics';
import { DashedDivider } from './preview/DashedDivider';

const FIELD_COUNT = 5;
const LINE_COUNT = 3;

export function EditorShimmer(): ReactNode {
  return Array.from({ length: FIELD_COUNT }, (_, index) => (
    <View key={index} style={styles.field}>
      <Shimmer height={18} width="30%" />
      <Shimmer height={minHeight.field} borderRadius={radius.field} />
    </View>
  ));
}

export function PreviewShimmer(): ReactNode {
  return (
    <Card style={styles.receipt}>
      <Shimmer height={56} width="75%" />
      <DashedDivider />
      <Shimmer height={36} />
      <DashedDivider />
      {Array.from({ length: LINE_COUNT }, (_, index) => (
        <View key={index} style={styles.line}>
          <Shimmer height={24} width="55%" />
          <Shimmer height={24} width="20%" />
        </View>
      ))}
      <DashedDivider />
      <Shimmer height={36} />
    </Card>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  receipt: { gap: spacing.lg, padding: spacing.xl },
  line: { flexDirection: 'row', justifyContent: 'space-between' },
});
