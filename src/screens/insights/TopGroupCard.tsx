import type { ReactNode } from 'react';
import { Trans } from 'react-i18next';
import { ENTRY_TYPE_STYLES } from '../../components/entryTypeStyles';
import { ProportionBar } from '../../components/ProportionBar';
import { calculateFraction, formatShare } from '../../domain/figures/ratios';
import type { TopGroupInsight } from '../../domain/insights/insights';
import { useMoney } from '../../hooks/locale/useMoney';
import { InsightCard } from './InsightCard';
import { createSentenceElements } from './sentenceElements';

export function TopGroupCard({
  kind,
  filter,
  group: { type, title, totalMinor },
  typeTotalMinor,
}: TopGroupInsight): ReactNode {
  const { formatMoney } = useMoney();
  const extent = totalMinor === typeTotalMinor ? 'all' : 'part';
  return (
    <InsightCard
      kind={kind}
      filter={filter}
      sentence={
        <Trans
          i18nKey={`insights.${kind}.${extent}`}
          values={{
            amount: formatMoney(totalMinor),
            share: formatShare(totalMinor, typeTotalMinor),
          }}
          components={createSentenceElements(title)}
        />
      }>
      <ProportionBar
        fraction={calculateFraction(totalMinor, typeTotalMinor)}
        color={ENTRY_TYPE_STYLES[type].fill}
      />
    </InsightCard>
  );
}
