import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { ENTRY_TYPE_STYLES } from '../../../components/entryTypeStyles';
import { Icon } from '../../../components/Icon';
import { SplitRow } from '../../../components/layout/SplitRow';
import { ENTRY_TYPES } from '../../../domain/entry';
import type {
  BucketUnit,
  ChartBucket,
} from '../../../domain/figures/chartBuckets';
import { getTypeTotal } from '../../../domain/totals';
import { useMoney } from '../../../hooks/locale/useMoney';
import { spacing } from '../../../styles/metrics';
import { useOpenActivity } from '../../activity/useOpenActivity';
import { useBucketTitleFormat } from './useBucketTitleFormat';

interface BucketSummaryProps {
  unit: BucketUnit;
  bucket: ChartBucket;
}

/** The exact figures of the selected bucket, which double as the legend. */
export function BucketSummary({ unit, bucket }: BucketSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useMoney();
  const openActivity = useOpenActivity();
  const formatBucketTitle = useBucketTitleFormat(unit);
  const dates = formatBucketTitle(bucket.range);

  return (
    <SplitRow>
      <AppPressable
        aria-label={t('home.chart.openBucket', { dates })}
        hitSlop={spacing.md}
        onPress={() => openActivity({ range: bucket.range })}
        style={styles.item}>
        <AppText variant="label" weight="semiBold" style={styles.text}>
          {dates}
        </AppText>
        <Icon name="chevron-right" size={10} color="textSecondary" />
      </AppPressable>
      <View style={styles.legend}>
        {ENTRY_TYPES.map(type => (
          <View key={type} style={styles.item}>
            <Icon name="circle" size={8} color={ENTRY_TYPE_STYLES[type].fill} />
            <AppText
              variant="caption"
              color="textSecondary"
              style={styles.text}>
              {t(`home.chart.legend.${type}`, {
                amount: formatMoney(getTypeTotal(bucket, type)),
              })}
            </AppText>
          </View>
        ))}
      </View>
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  legend: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
  },
  item: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  text: { flexShrink: 1 },
});
