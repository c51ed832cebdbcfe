import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../styles/metrics';
import { LoadingView } from '../LoadingView';
import { Shimmer } from '../Shimmer';
import { RowGroup } from './RowGroup';

/** The loading state of a card of rows with an avatar, text and an amount. */
export function RowsShimmer({ rowCount }: { rowCount: number }): ReactNode {
  return (
    <LoadingView>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Shimmer width={40} height={40} borderRadius={radius.round} />
            <View style={styles.text}>
              <Shimmer width="70%" height={14} />
              <Shimmer width="40%" height={10} />
            </View>
            <Shimmer width={64} height={14} />
          </View>
        ))}
      </RowGroup>
    </LoadingView>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 11,
  },
  text: { flex: 1, gap: spacing.sm },
});
