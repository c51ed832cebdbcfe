import { calculatePricePerMonth } from '../../domain/billing/pricing';
import { createMoneyFormatter } from '../../domain/moneyFormat';
import { useLocale } from '../../hooks/locale/useLocale';
import type { Product } from '../../services/billing';

type PriceTexts = { price: string; pricePerMonth: string };

/** Formats in the store's currency, which need not be the business's. */
export function usePriceFormat(): (product: Product) => PriceTexts {
  const { languageTag } = useLocale();
  return ({ id, priceMinor, currency }) => {
    const formatMoney = createMoneyFormatter(languageTag, currency);
    const perMonthMinor =
      id === 'yearly'
        ? calculatePricePerMonth(priceMinor, currency)
        : priceMinor;
    return {
      price: formatMoney(priceMinor),
      pricePerMonth: formatMoney(perMonthMinor),
    };
  };
}
