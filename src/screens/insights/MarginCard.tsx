import type { ReactNode } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import {
  MARGIN_BASE_MINOR,
  type MarginInsight,
} from '../../domain/insights/insights';
import { calculateProfit } from '../../domain/totals';
import { useMoney } from '../../hooks/locale/useMoney';
import { type ComparisonBar, ComparisonBars } from './ComparisonBars';
import { InsightCard } from './InsightCard';
import { createSentenceElements } from './sentenceElements';

export function MarginCard({
  kind,
  filter,
  totals,
  isLoss,
  spentMinor,
}: MarginInsight): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useMoney();
  const bars: ComparisonBar[] = [
    {
      label: t(isLoss ? 'shared.entryTypes.in' : 'insights.margin.kept'),
      amountMinor: isLoss ? totals.inMinor : calculateProfit(totals),
      color: 'moneyInFill',
    },
    {
      label: t(isLoss ? 'shared.entryTypes.out' : 'insights.margin.spent'),
      amountMinor: totals.outMinor,
      color: 'moneyOutFill',
    },
  ];
  return (
    <InsightCard
      kind={kind}
      filter={filter}
      sentence={
        <Trans
          i18nKey={isLoss ? 'insights.margin.loss' : 'insights.margin.profit'}
          values={{
            base: formatMoney(MARGIN_BASE_MINOR),
            kept: formatMoney(MARGIN_BASE_MINOR - spentMinor),
            spent: formatMoney(spentMinor),
          }}
          components={createSentenceElements()}
        />
      }>
      <ComparisonBars
        bars={bars}
        maxMinor={isLoss ? totals.outMinor : totals.inMinor}
      />
    </InsightCard>
  );
}
