import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { calculateProfit, type Totals } from '../domain/totals';
import { useLocale } from '../hooks/locale/useLocale';
import { useMoney } from '../hooks/locale/useMoney';
import { minHeight, spacing } from '../styles/metrics';
import type { ColorName } from '../styles/themes';
import { AppText } from './AppText';
import { FittedText } from './FittedText';
import { RowGroup } from './list/RowGroup';
import { Shimmer } from './Shimmer';

interface TotalsCardProps {
  title?: string;
  /** Undefined while loading. */
  totals: Totals | undefined;
}

/** The count, money in, money out and profit of a set of entries. */
export function TotalsCard({ title, totals }: TotalsCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatCount } = useLocale();
  const { formatMoney } = useMoney();
  const isLoss = totals !== undefined && calculateProfit(totals) < 0n;
  return (
    <RowGroup title={title}>
      <FigureRow
        label={t('shared.entries')}
        figure={totals && formatCount(totals.entryCount)}
      />
      <FigureRow
        label={t('shared.entryTypes.in')}
        figure={totals && formatMoney(totals.inMinor)}
      />
      <FigureRow
        label={t('shared.entryTypes.out')}
        figure={totals && formatMoney(totals.outMinor)}
      />
      <FigureRow
        label={t(isLoss ? 'shared.loss' : 'shared.profit')}
        figure={totals && formatMoney(calculateProfit(totals))}
        emphasisColor={isLoss ? 'dangerText' : 'moneyInText'}
      />
    </RowGroup>
  );
}

interface FigureRowProps {
  label: string;
  figure: string | undefined;
  emphasisColor?: ColorName;
}

function FigureRow({
  label,
  figure,
  emphasisColor,
}: FigureRowProps): ReactNode {
  return (
    <View accessible aria-busy={figure === undefined} style={styles.row}>
      <AppText
        variant={emphasisColor ? 'bodyStrong' : 'body'}
        color={emphasisColor ? 'textPrimary' : 'textSecondary'}>
        {label}
      </AppText>
      <View style={styles.figure}>
        {figure === undefined ? (
          <Shimmer width={88} height={16} />
        ) : (
          <FittedText
            variant={emphasisColor ? 'heading' : 'bodyStrong'}
            color={emphasisColor}
            align="right">
            {figure}
          </FittedText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.md,
    minHeight: minHeight.row,
    paddingVertical: spacing.sm,
  },
  figure: { flexGrow: 1, flexBasis: 140, alignItems: 'flex-end' },
});
