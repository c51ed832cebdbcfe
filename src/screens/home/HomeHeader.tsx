import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { FittedText } from '../../components/FittedText';
import { GradientFill } from '../../components/GradientFill';
import { SplitRow } from '../../components/layout/SplitRow';
import { Shimmer } from '../../components/Shimmer';
import type { Overview } from '../../domain/figures/overview';
import { calculateProfit } from '../../domain/totals';
import { useMoney } from '../../hooks/locale/useMoney';
import { radius, spacing } from '../../styles/metrics';
import { useOpenActivity } from '../activity/useOpenActivity';
import { Greeting } from './Greeting';
import { PeriodPicker } from './PeriodPicker';
import { ProfitCaption } from './ProfitCaption';
import { StaleTheme } from './StaleTheme';

export function HomeHeader({ overview }: { overview: Overview }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useMoney();
  const insets = useSafeAreaInsets();
  const openActivity = useOpenActivity();
  const { figures, period, range } = overview;
  const isStale = overview.status === 'stale';
  const profitMinor = figures && calculateProfit(figures);
  const isLoss = profitMinor !== null && profitMinor < 0n;
  const label = t(isLoss ? 'shared.loss' : 'shared.profit');
  const amount =
    profitMinor === null ? t('home.stale.noAmount') : formatMoney(profitMinor);

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
      <StaleTheme isStale={isStale}>
        <GradientFill variant={isLoss && !isStale ? 'loss' : 'header'} />
      </StaleTheme>
      <Greeting />
      <View>
        <SplitRow>
          <AppText weight="medium">{label}</AppText>
          <PeriodPicker period={period} tone="onGradient" />
        </SplitRow>
        {overview.status === 'loading' ? (
          <View style={styles.shimmer}>
            <Shimmer isOnGradient width={180} height={36} />
            <Shimmer isOnGradient width={220} height={14} />
          </View>
        ) : (
          <>
            <AppPressable
              aria-label={[label, amount].join(', ')}
              accessibilityHint={t('home.openEntriesHint')}
              onPress={() => openActivity({ range })}>
              <FittedText
                variant="display"
                color={isStale ? 'textSecondary' : 'textPrimary'}>
                {amount}
              </FittedText>
            </AppPressable>
            <ProfitCaption overview={overview} />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.lg,
    padding: spacing.gutter,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
    overflow: 'hidden',
  },
  // As tall as the amount and its caption, so nothing moves when they load.
  shimmer: { height: 68, justifyContent: 'space-evenly' },
});
