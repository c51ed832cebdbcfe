import { type ReactNode, useMemo } from 'react';
import type { AmountFormat } from '../../domain/amountInput';
import { type Currency, getCurrency } from '../../domain/currencies';
import { type EntryFields, getSignedAmount } from '../../domain/entry';
import {
  createMoneyFormatter,
  type FormatMoney,
} from '../../domain/moneyFormat';
import { createRequiredContext } from '../../services/requiredContext';
import { useLocale } from './useLocale';

/** How amounts in the business's currency are shown and typed. */
interface Money {
  currency: Currency;
  amountFormat: AmountFormat;
  formatMoney: FormatMoney;
  /** With `+` for money in and `−` for money out. */
  formatEntryAmount(entry: Pick<EntryFields, 'type' | 'amountMinor'>): string;
}

const [MoneyContext, useMoney] = createRequiredContext<Money>('MoneyContext');

export { useMoney };

interface MoneyProviderProps {
  /** Defaults to the currency of the phone's region. */
  currencyCode?: string;
  children: ReactNode;
}

export function MoneyProvider({
  currencyCode,
  children,
}: MoneyProviderProps): ReactNode {
  const locale = useLocale();
  const money = useMemo((): Money => {
    const currency = getCurrency(currencyCode ?? locale.regionCurrencyCode);
    const formatMoney = createMoneyFormatter(locale.languageTag, currency.code);
    return {
      currency,
      amountFormat: {
        decimalSeparator: locale.decimalSeparator,
        fractionDigitCount: currency.fractionDigitCount,
      },
      formatMoney,
      formatEntryAmount: entry =>
        formatMoney(getSignedAmount(entry), { showPlusSign: true }),
    };
  }, [currencyCode, locale]);
  return <MoneyContext value={money}>{children}</MoneyContext>;
}
