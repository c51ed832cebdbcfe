import type { ReactNode } from 'react';
import { useSale } from '../../hooks/receipt/useSale';
import type { StackScreenProps } from '../../navigation/routes';
import { ReceiptForm } from './editor/ReceiptForm';
import { ReceiptFallback } from './ReceiptFallback';
import { EditorShimmer } from './ReceiptShimmers';

export function ReceiptEditorScreen({
  route,
}: StackScreenProps<'ReceiptEditor'>): ReactNode {
  const entryId = route.params?.entryId;
  const saleQuery = useSale(entryId);

  return entryId === undefined || saleQuery.data ? (
    <ReceiptForm initialSale={saleQuery.data ?? null} />
  ) : (
    <ReceiptFallback query={saleQuery} shimmer={<EditorShimmer />} />
  );
}
