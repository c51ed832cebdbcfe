import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { LoadError } from '../../components/LoadError';
import { TotalsCard } from '../../components/TotalsCard';
import type { DateRange } from '../../domain/localDate';
import { useRangeTotals } from '../../hooks/entries/useRangeTotals';

export function StatementSummary({ range }: { range: DateRange }): ReactNode {
  const { t } = useTranslation();
  const { data: totals, isError, refetch } = useRangeTotals(range);
  if (isError) {
    return <LoadError title={t('statement.loadFailed')} onRetry={refetch} />;
  }
  return (
    <>
      <TotalsCard totals={totals} />
      {totals?.entryCount === 0 && (
        <Banner tone="info" message={t('statement.emptyRange')} />
      )}
    </>
  );
}
