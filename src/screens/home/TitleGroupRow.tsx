import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { ProportionBar } from '../../components/ProportionBar';
import { calculateFraction, formatShare } from '../../domain/figures/ratios';
import type { DateRange } from '../../domain/localDate';
import type { TitleGroup } from '../../domain/totals';
import { useMoney } from '../../hooks/locale/useMoney';
import { BAR_MAX_FONT_SCALE, spacing } from '../../styles/metrics';
import { ENTRY_TYPE_STYLES } from './entryTypeStyles';
import { SplitRow } from './SplitRow';
import { useOpenActivity } from './useOpenActivity';

interface TitleGroupRowProps {
  group: TitleGroup;
  /** The total of all groups of the same type in `range`. */
  typeTotalMinor: bigint;
  range: DateRange;
}

export function TitleGroupRow({
  group: { type, title, totalMinor },
  typeTotalMinor,
  range,
}: TitleGroupRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useMoney();
  const openActivity = useOpenActivity();
  const amount = formatMoney(totalMinor);
  const share = formatShare(totalMinor, typeTotalMinor);

  return (
    <AppPressable
      aria-label={[title, amount, share].join(', ')}
      accessibilityHint={t('home.openEntriesHint')}
      onPress={() => openActivity({ type, title, range })}
      style={styles.row}>
      <Avatar title={title} />
      <View style={styles.details}>
        <SplitRow>
          <View style={styles.titleLine}>
            <AppText weight="medium" numberOfLines={2} style={styles.text}>
              {title}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {share}
            </AppText>
          </View>
          <AppText
            variant="bodyStrong"
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            style={styles.text}>
            {amount}
          </AppText>
        </SplitRow>
        <ProportionBar
          fraction={calculateFraction(totalMinor, typeTotalMinor)}
          color={ENTRY_TYPE_STYLES[type].fill}
        />
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 11,
  },
  details: { flex: 1, gap: 6 },
  titleLine: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: 6,
  },
  text: { flexShrink: 1 },
});
