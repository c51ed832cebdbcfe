import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { TitleHeader } from '../../components/layout/TitleHeader';
import { useRefreshControl } from '../../components/useRefreshControl';
import { useOverview } from '../../hooks/figures/useOverview';
import { spacing } from '../../styles/metrics';
import { NewMonthBanner } from '../home/NewMonthBanner';
import { PeriodPicker } from '../home/PeriodPicker';
import { InsightList } from './InsightList';

export function InsightsScreen(): ReactNode {
  const { t } = useTranslation();
  const overview = useOverview();
  const refreshControl = useRefreshControl();
  const { period, newMonthNotice } = overview;
  return (
    <Screen>
      <TitleHeader title={t('insights.title')}>
        <PeriodPicker period={period} />
      </TitleHeader>
      <ScrollView
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}>
        {newMonthNotice && <NewMonthBanner {...newMonthNotice} />}
        <InsightList overview={overview} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.gutter, paddingTop: spacing.xs },
});
