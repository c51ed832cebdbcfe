import { useTranslation } from 'react-i18next';
import { toLocalDate } from '../../domain/localDate';
import { useEntitlement, useIsPro } from '../../hooks/billing/useEntitlement';
import { useLocale } from '../../hooks/locale/useLocale';
import { useReceiptQuota } from '../../hooks/receipt/useReceiptQuota';

export interface PlanSummary {
  isPro: boolean;
  name: string;
  /** The expiry on Pro; on the free plan the receipts left, once loaded. */
  detail: string | undefined;
  /** Also set on the free plan, while the cache holds an expired Pro. */
  expiryDateText: string | null;
}

/** Returns undefined while loading and after a failed read. */
export function usePlanSummary(): PlanSummary | undefined {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const { data: entitlement } = useEntitlement();
  const isPro = useIsPro();
  const quota = useReceiptQuota();
  if (entitlement === undefined) {
    return undefined;
  }

  const { proExpiresAt } = entitlement;
  const expiryDateText =
    proExpiresAt &&
    formatDate(toLocalDate(new Date(proExpiresAt)), 'monthDayYear');
  return {
    isPro,
    name: t(isPro ? 'billing.proName' : 'billing.plan.free'),
    detail:
      isPro && expiryDateText !== null
        ? t('billing.plan.activeUntil', { date: expiryDateText })
        : quota && t('billing.plan.receiptsLeft', { ...quota }),
    expiryDateText,
  };
}
