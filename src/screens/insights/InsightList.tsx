import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { LoadError } from '../../components/LoadError';
import { StateMessage } from '../../components/StateMessage';
import type { Overview } from '../../domain/figures/overview';
import {
  type Insight,
  MIN_INSIGHT_ENTRY_COUNT,
} from '../../domain/insights/insights';
import { useInsights } from '../../hooks/figures/useInsights';
import { useJournalRefresh } from '../../hooks/journal/useJournalRefresh';
import { AddEntryButtons } from '../home/AddEntryButtons';
import { InsightsShimmer } from './InsightsShimmer';
import { MarginCard } from './MarginCard';
import { ProfitChangeCard } from './ProfitChangeCard';
import { RisingCostCard } from './RisingCostCard';
import { BestDayCard, StrongestWeekdayCard } from './SalesPatternCards';
import { TopGroupCard } from './TopGroupCard';

export function InsightList({ overview }: { overview: Overview }): ReactNode {
  const { t } = useTranslation();
  const refreshJournal = useJournalRefresh();
  const state = useInsights(overview);

  switch (state.status) {
    case 'loading':
      return <InsightsShimmer />;
    case 'failed':
      return (
        <LoadError title={t('insights.errorTitle')} onRetry={refreshJournal} />
      );
    case 'empty':
      return (
        <Card>
          <StateMessage
            icon="lightbulb"
            title={t('insights.empty.title')}
            message={t('insights.empty.message', {
              count: MIN_INSIGHT_ENTRY_COUNT - state.entryCount,
            })}>
            <AddEntryButtons />
          </StateMessage>
        </Card>
      );
    case 'ready':
      return state.insights.map(renderInsight);
  }
}

function renderInsight(insight: Insight): ReactNode {
  switch (insight.kind) {
    case 'changeVsPrevious':
      return <ProfitChangeCard key={insight.kind} {...insight} />;
    case 'topSource':
    case 'topCost':
      return <TopGroupCard key={insight.kind} {...insight} />;
    case 'bestDay':
      return <BestDayCard key={insight.kind} {...insight} />;
    case 'margin':
      return <MarginCard key={insight.kind} {...insight} />;
    case 'strongestWeekday':
      return <StrongestWeekdayCard key={insight.kind} {...insight} />;
    case 'risingCost':
      return <RisingCostCard key={insight.kind} {...insight} />;
  }
}
