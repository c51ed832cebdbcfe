import type { ReactNode } from 'react';
import { Trans } from 'react-i18next';
import type { RisingCostInsight } from '../../domain/insights/insights';
import { useCompactRangeFormat } from '../../hooks/figures/useCompactRangeFormat';
import { useMoney } from '../../hooks/locale/useMoney';
import { useBaselineText } from '../home/useBaselineText';
import { type ComparisonBar, ComparisonBars } from './ComparisonBars';
import { InsightCard } from './InsightCard';
import { createSentenceElements } from './sentenceElements';

export function RisingCostCard({
  kind,
  filter,
  title,
  currentMinor,
  previousMinor,
  comparison,
}: RisingCostInsight): ReactNode {
  const { formatMoney } = useMoney();
  const formatCompactRange = useCompactRangeFormat();
  const baseline = useBaselineText('insights', comparison);
  const bars: ComparisonBar[] = [
    {
      label: formatCompactRange(comparison.currentRange),
      amountMinor: currentMinor,
      color: 'moneyOutFill',
    },
    {
      label: formatCompactRange(comparison.previousRange),
      amountMinor: previousMinor,
      color: 'accentFill',
    },
  ];
  return (
    <InsightCard
      kind={kind}
      filter={filter}
      sentence={
        <Trans
          i18nKey="insights.risingCost"
          values={{
            amount: formatMoney(currentMinor - previousMinor),
            baseline,
          }}
          components={createSentenceElements(title)}
        />
      }>
      <ComparisonBars bars={bars} />
    </InsightCard>
  );
}
