import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ENTRY_TYPES } from '../../domain/entry';
import type { Overview } from '../../domain/figures/overview';
import { spacing } from '../../styles/metrics';
import { StaleTheme } from './StaleTheme';
import { TypeTotalCard } from './TypeTotalCard';

const MIN_CARD_WIDTH = 120;

/** Money in and money out, side by side, or stacked when the text is large. */
export function TypeTotalCards({
  overview,
}: {
  overview: Overview;
}): ReactNode {
  const { fontScale } = useWindowDimensions();
  const flexBasis = MIN_CARD_WIDTH * fontScale;
  return (
    <StaleTheme isStale={overview.status === 'stale'}>
      <View style={styles.row}>
        {ENTRY_TYPES.map(type => (
          <View key={type} style={[styles.cell, { flexBasis }]}>
            <TypeTotalCard type={type} overview={overview} />
          </View>
        ))}
      </View>
    </StaleTheme>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
