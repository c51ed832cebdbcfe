import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { ENTRY_TYPE_STYLES } from '../../components/entryTypeStyles';
import { SplitRow } from '../../components/layout/SplitRow';
import { ProportionBar } from '../../components/ProportionBar';
import { calculateFraction, formatShare } from '../../domain/figures/ratios';
import type { DateRange } from '../../domain/localDate';
import type { TitleGroup } from '../../domain/totals';
import { useMoney } from '../../hooks/locale/useMoney';
import { SINGLE_LINE_MAX_FONT_SCALE, spacing } from '../../styles/metrics';
import { textVariants } from '../../styles/typography';
import { useOpenActivity } from '../activity/useOpenActivity';

const MIN_TITLE_WIDTH = 96;
const TITLE_CHARACTER_WIDTH = 8;
const TITLE_LINE_COUNT = 3;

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
  const { fontScale } = useWindowDimensions();
  const openActivity = useOpenActivity();
  const amount = formatMoney(totalMinor);
  const share = formatShare(totalMinor, typeTotalMinor);
  const minTitleWidth = estimateMinTitleWidth(title) * fontScale;

  return (
    <AppPressable
      aria-label={[title, amount, share].join(', ')}
      accessibilityHint={t('home.openEntriesHint')}
      onPress={() => openActivity({ type, title, range })}
      style={styles.row}>
      <Avatar title={title} />
      <View style={styles.details}>
        <SplitRow>
          <AppText
            weight="medium"
            style={[styles.title, { flexBasis: minTitleWidth }]}>
            {title}{' '}
            <AppText
              variant="caption"
              color="textSecondary"
              style={styles.share}>
              {share}
            </AppText>
          </AppText>
          <AppText
            variant="bodyStrong"
            maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}
            style={styles.amount}>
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

/**
 * Returns the width at which `title` takes about `TITLE_LINE_COUNT` lines.
 * With less width, the amount moves to a line of its own.
 */
function estimateMinTitleWidth(title: string): number {
  const singleLineWidth = title.length * TITLE_CHARACTER_WIDTH;
  return Math.max(MIN_TITLE_WIDTH, singleLineWidth / TITLE_LINE_COUNT);
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 11,
  },
  details: { flex: 1, gap: 6 },
  title: { flexGrow: 1, maxWidth: '100%' },
  // Nested text would otherwise impose its smaller line height on the title.
  share: { lineHeight: textVariants.body.lineHeight },
  amount: { flexShrink: 1 },
});
