import type { ReactNode } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import type { MarginInsight } from '../../domain/insights/insights';
import {
  calculateSpentPerBase,
  MARGIN_BASE_MINOR,
} from '../../domain/insights/margin';
import { calculateProfit } from '../../domain/totals';
import { useMoney } from '../../hooks/locale/useMoney';
import { type ComparisonBar, ComparisonBars } from './ComparisonBars';
import { InsightCard } from './InsightCard';
import { createSentenceElements } from './sentenceElements';

export function MarginCard({ kind, filter, totals }: MarginInsight): ReactNode {
  const { t } = useTranslation();
  const { currency, formatMoney } = useMoney();
  const profitMinor = calculateProfit(totals);
  const isLoss = profitMinor < 0n;
  const spentMinor = calculateSpentPerBase(totals, currency.fractionDigitCount);
  const bars: ComparisonBar[] = [
    {
      label: t(isLoss ? 'shared.entryTypes.in' : 'insights.margin.kept'),
      amountMinor: isLoss ? totals.inMinor : profitMinor,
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
