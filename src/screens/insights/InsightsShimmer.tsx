import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { LoadingView } from '../../components/LoadingView';
import { Shimmer } from '../../components/Shimmer';
import { radius, spacing } from '../../styles/metrics';

const CARD_COUNT = 3;

export function InsightsShimmer(): ReactNode {
  return (
    <LoadingView style={styles.stack}>
      <Shimmer height={176} borderRadius={radius.card} />
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} style={styles.stack}>
          <Shimmer width={120} height={28} borderRadius={radius.round} />
          <Shimmer height={16} />
          <Shimmer width="60%" height={16} />
          <Shimmer height={6} />
        </Card>
      ))}
    </LoadingView>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
});
