import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../components/overlay/ConfirmationProvider';
import type { EntryFields, EntryWithReceipt } from '../../domain/entry';
import { formatReceiptNumber } from '../../domain/receiptNumber';
import { useMoney } from '../../hooks/locale/useMoney';

/** Returns a function that asks if `fields` remove or alter the receipt. */
export function useReceiptChangeConfirmation({
  amountMinor,
  receipt,
}: EntryWithReceipt): (fields: EntryFields) => Promise<boolean> {
  const { t } = useTranslation();
  const { formatMoney } = useMoney();
  const requestConfirmation = useConfirmation();

  return async fields => {
    if (receipt === null) {
      return true;
    }
    if (fields.type === 'out') {
      return requestConfirmation({
        title: t('entry.removeReceipt.title'),
        message: t('entry.removeReceipt.message'),
        confirmLabel: t('entry.removeReceipt.confirm'),
        isDestructive: true,
      });
    }
    if (receipt.number === null || fields.amountMinor === amountMinor) {
      return true;
    }
    return requestConfirmation({
      title: t('entry.changeAmount.title', {
        number: formatReceiptNumber(receipt.number),
      }),
      message: t('entry.changeAmount.message', {
        amount: formatMoney(fields.amountMinor),
      }),
      confirmLabel: t('entry.changeAmount.confirm'),
    });
  };
}
