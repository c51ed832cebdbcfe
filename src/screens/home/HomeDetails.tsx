import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LoadingView } from '../../components/LoadingView';
import { Shimmer } from '../../components/Shimmer';
import { StateMessage } from '../../components/StateMessage';
import { ENTRY_TYPES } from '../../domain/entry';
import type { Overview, StaleOverview } from '../../domain/figures/overview';
import { useRecentTitles } from '../../hooks/entries/useRecentTitles';
import { minHeight, radius, spacing } from '../../styles/metrics';
import { AddEntryButtons } from './AddEntryButtons';
import { ChartSection } from './chart/ChartSection';
import { LogAgainChips } from './LogAgainChips';
import { StaleTheme } from './StaleTheme';
import { TopGroups } from './TopGroups';

/** Everything below the totals cards. */
export function HomeDetails({ overview }: { overview: Overview }): ReactNode {
  // Requested while the figures load, so the chips never push the chart down.
  const { data: recentTitles = [] } = useRecentTitles();

  if (overview.status === 'loading') {
    return <DetailsShimmer />;
  }
  if (overview.status === 'stale') {
    return <StaleDetails overview={overview} />;
  }
  const { figures, range, isJournalEmpty } = overview;
  return (
    <>
      <LogAgainChips recentTitles={recentTitles} />
      {figures.entryCount === 0 ? (
        <EmptyCard isJournalEmpty={isJournalEmpty} />
      ) : (
        <ChartSection dailyTotals={figures.dailyTotals} range={range} />
      )}
      {ENTRY_TYPES.map(type => (
        <TopGroups key={type} type={type} overview={overview} />
      ))}
    </>
  );
}

function StaleDetails({ overview }: { overview: StaleOverview }): ReactNode {
  const { t } = useTranslation();
  const { figures, range } = overview;
  if (figures && 'dailyTotals' in figures && figures.entryCount > 0) {
    return (
      <StaleTheme isStale>
        <ChartSection dailyTotals={figures.dailyTotals} range={range} />
      </StaleTheme>
    );
  }
  return (
    <AppText variant="caption" color="textSecondary" align="center">
      {t('shared.loadErrorMessage')}
    </AppText>
  );
}

function EmptyCard({ isJournalEmpty }: { isJournalEmpty: boolean }): ReactNode {
  const { t } = useTranslation();
  const state = isJournalEmpty ? 'emptyJournal' : 'emptyPeriod';
  return (
    <Card>
      <StateMessage
        icon={isJournalEmpty ? 'pen' : 'calendar-day'}
        title={t(`home.${state}.title`)}
        message={t(`home.${state}.message`)}>
        <AddEntryButtons />
      </StateMessage>
    </Card>
  );
}

function DetailsShimmer(): ReactNode {
  const chipShape = { height: minHeight.chip, borderRadius: radius.chip };
  return (
    <LoadingView style={styles.shimmer}>
      <Shimmer width={72} height={14} />
      <View style={styles.shimmerChips}>
        <Shimmer width="52%" {...chipShape} />
        <Shimmer width="44%" {...chipShape} />
      </View>
      <Shimmer width={110} height={22} />
      <Shimmer height={210} borderRadius={radius.card} />
    </LoadingView>
  );
}

const styles = StyleSheet.create({
  shimmer: { gap: spacing.md, marginTop: 6 },
  shimmerChips: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
});
