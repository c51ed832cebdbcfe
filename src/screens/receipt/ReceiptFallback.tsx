import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { BackHeader } from '../../components/layout/BackHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { LoadError } from '../../components/LoadError';
import { StateMessage } from '../../components/StateMessage';

interface ReceiptFallbackProps {
  query: UseQueryResult;
  shimmer: ReactNode;
}

/** Replaces a receipt screen while `query` loads, fails or finds no sale. */
export function ReceiptFallback({
  query,
  shimmer,
}: ReceiptFallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<BackHeader title={t('receipt.preview.title')} />}>
      {query.isPending && shimmer}
      {query.isError && (
        <LoadError title={t('receipt.loadFailed')} onRetry={query.refetch} />
      )}
      {query.isSuccess && (
        <Card>
          <StateMessage
            icon="receipt"
            title={t('receipt.missing.title')}
            message={t('receipt.missing.message')}
          />
        </Card>
      )}
    </ScrollScreen>
  );
}
