import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../components/overlay/ConfirmationProvider';
import { createMoneyFormatter } from '../../domain/moneyFormat';
import { useHasEntries } from '../../hooks/entries/useEntry';
import { useLocale } from '../../hooks/locale/useLocale';
import { useMoney } from '../../hooks/locale/useMoney';

const EXAMPLE_AMOUNT_MINOR = 10_000;

/** Returns a function that asks before `code` relabels existing entries. */
export function useCurrencyChangeConfirmation(): (
  code: string,
) => Promise<boolean> {
  const { t } = useTranslation();
  const { languageTag } = useLocale();
  const { currency, formatMoney } = useMoney();
  const { data: hasEntries = true } = useHasEntries();
  const requestConfirmation = useConfirmation();

  return async code => {
    if (code === currency.code || !hasEntries) {
      return true;
    }
    const formatNewMoney = createMoneyFormatter(languageTag, code);
    return requestConfirmation({
      title: t('profile.currency.changeTitle', { code }),
      message: t('profile.currency.changeMessage', {
        oldAmount: formatMoney(EXAMPLE_AMOUNT_MINOR),
        newAmount: formatNewMoney(EXAMPLE_AMOUNT_MINOR),
      }),
      confirmLabel: t('profile.currency.changeConfirm'),
    });
  };
}
