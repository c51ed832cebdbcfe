import { useQuery } from '@tanstack/react-query';
import pTimeout from 'p-timeout';
import type { Product } from '../../services/billing';
import { useServices } from '../../services/ServicesContext';
import { useIsOnline } from '../device/useIsOnline';

const PRODUCTS_TIMEOUT_MS = 10_000;

type ProductsStatus =
  'loading' | 'offline' | 'failed' | 'unavailable' | 'available';

interface ProductsQuery {
  status: ProductsStatus;
  /** Empty unless `status` is `available`. */
  products: Product[];
  refetch(): Promise<unknown>;
}

export function useProducts(): ProductsQuery {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const { data, isError, refetch } = useQuery({
    queryKey: ['products'],
    queryFn: () =>
      pTimeout(billing.getProducts(), { milliseconds: PRODUCTS_TIMEOUT_MS }),
    enabled: isOnline,
  });

  if (!isOnline) {
    return { status: 'offline', products: [], refetch };
  }
  if (data === undefined) {
    return { status: isError ? 'failed' : 'loading', products: [], refetch };
  }
  const status = data.length === 0 ? 'unavailable' : 'available';
  return { status, products: data, refetch };
}
