import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, View } from 'react-native';
import { AppText, type AppTextProps } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { ENTRY_TYPE_STYLES } from '../../components/entryTypeStyles';
import { GradientIcon } from '../../components/GradientIcon';
import { getSmallestUnitMinor } from '../../domain/currencies';
import type { EntryType } from '../../domain/entry';
import { useMoney } from '../../hooks/locale/useMoney';
import { radius, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/ThemeContext';

const CANVAS_WIDTH = 324;
const CANVAS_HEIGHT = 284;
/** Below this scale the text is illegible, and the cards are left out. */
const MIN_SCALE = 0.5;
const MAX_SCALE = 1.1;

/** In the currency's smallest unit: $118.50, or ¥11,850. */
const SAMPLE_AMOUNTS = { in: 11_850, out: -4_640 };

/** An illustration of one day, scaled to the space that its siblings leave. */
export function SampleCards(): ReactNode {
  const styles = useStyles();
  const { currency } = useMoney();
  const [scale, setScale] = useState(0);
  const unitMinor = getSmallestUnitMinor(currency.fractionDigitCount);
  const inMinor = SAMPLE_AMOUNTS.in * unitMinor;
  const outMinor = SAMPLE_AMOUNTS.out * unitMinor;

  function updateScale({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setScale(
      Math.min(
        layout.width / CANVAS_WIDTH,
        layout.height / CANVAS_HEIGHT,
        MAX_SCALE,
      ),
    );
  }

  return (
    <View aria-hidden style={styles.container} onLayout={updateScale}>
      {scale >= MIN_SCALE && (
        <View style={[styles.canvas, { transform: [{ scale }] }]}>
          <EntryCard type="in" amountMinor={inMinor} />
          <EntryCard type="out" amountMinor={outMinor} />
          <ProfitCard amountMinor={inMinor + outMinor} />
        </View>
      )}
    </View>
  );
}

interface EntryCardProps {
  type: EntryType;
  amountMinor: number;
}

function EntryCard({ type, amountMinor }: EntryCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useMoney();
  const styles = useStyles();
  const title = t(`auth.welcome.sampleTitles.${type}`);
  return (
    <View style={[styles.card, styles[type]]}>
      <Avatar title={title} />
      <View style={styles.text}>
        <UnscaledText weight="medium">{title}</UnscaledText>
        <UnscaledText variant="caption" color="textSecondary">
          {t(`shared.entryTypes.${type}`)}
        </UnscaledText>
      </View>
      <UnscaledText
        variant="bodyStrong"
        color={ENTRY_TYPE_STYLES[type].amountColor}>
        {formatMoney(amountMinor, { showPlusSign: true })}
      </UnscaledText>
    </View>
  );
}

function ProfitCard({ amountMinor }: { amountMinor: number }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useMoney();
  const styles = useStyles();
  return (
    <View style={styles.profitCard}>
      <UnscaledText variant="label" color="onInverse">
        {t('auth.welcome.sampleProfit')}
      </UnscaledText>
      <UnscaledText variant="display" color="inverseAccent">
        {formatMoney(amountMinor)}
      </UnscaledText>
      <View style={styles.trendBadge}>
        <GradientIcon icon="arrow-trend-up" size={44} />
      </View>
    </View>
  );
}

function UnscaledText(textProps: AppTextProps): ReactNode {
  return <AppText {...textProps} allowFontScaling={false} />;
}

const useStyles = createThemedStyles(({ colors, isDark, raisedShadow }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: spacing.md,
  },
  canvas: {
    position: 'absolute',
    width: CANVAS_WIDTH,
    height: CANVAS_HEIGHT,
    justifyContent: 'space-around',
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minWidth: 280,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: isDark ? colors.surfaceMuted : colors.surface,
    boxShadow: raisedShadow,
  },
  in: { alignSelf: 'flex-start', transform: [{ rotate: '-3deg' }] },
  out: { alignSelf: 'flex-end', transform: [{ rotate: '2deg' }] },
  text: { flexGrow: 1 },
  profitCard: {
    alignSelf: 'center',
    minWidth: 250,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
    borderRadius: radius.sheet,
    backgroundColor: isDark ? colors.background : colors.inverseSurface,
    boxShadow: raisedShadow,
  },
  trendBadge: { position: 'absolute', right: -spacing.lg, bottom: -spacing.sm },
}));
