import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../styles/metrics';
import { Shimmer } from '../Shimmer';
import { RowGroup } from './RowGroup';

/** The loading state of a card of rows with an avatar, text and an amount. */
export function RowsShimmer({ rowCount }: { rowCount: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('shared.loading')}>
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
    </View>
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
