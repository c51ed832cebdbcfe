import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../../components/overlay/ConfirmationProvider';
import {
  needsAmountConfirmation,
  type ReceiptInput,
  type Sale,
} from '../../../domain/receipt/receipt';
import { formatReceiptNumber } from '../../../domain/receiptNumber';
import { useMoney } from '../../../hooks/locale/useMoney';
import { useSale, useSaveReceipt } from '../../../hooks/receipt/useSale';
import { useAppDispatch } from '../../../store/hooks';
import { entryLogged } from '../../../store/periodSlice';

interface ConfirmedSave {
  storedSale: Sale | null;
  /** Resolves to the entry's id, or to null if the owner declines. */
  saveWithConfirmation(input: ReceiptInput): Promise<string | null>;
}

/** Without `initialEntryId`, the first save logs a sale and later ones update it. */
export function useConfirmedSave(initialEntryId?: string): ConfirmedSave {
  const { t } = useTranslation();
  const { formatMoney } = useMoney();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const save = useSaveReceipt();
  const [entryId, setEntryId] = useState(initialEntryId);
  const { data: storedSale = null } = useSale(entryId);

  function confirmAmountChange(
    sale: Sale,
    newAmountMinor: number,
  ): Promise<boolean> {
    const amounts = {
      oldAmount: formatMoney(sale.amountMinor),
      newAmount: formatMoney(newAmountMinor),
    };
    const message = sale.receipt?.number
      ? t('receipt.amountChange.issuedMessage', {
          ...amounts,
          number: formatReceiptNumber(sale.receipt.number),
        })
      : t('receipt.amountChange.message', amounts);
    return requestConfirmation({
      title: t('receipt.amountChange.title'),
      message,
      confirmLabel: t('receipt.amountChange.confirm'),
    });
  }

  async function saveWithConfirmation(
    input: ReceiptInput,
  ): Promise<string | null> {
    if (
      storedSale &&
      needsAmountConfirmation(storedSale, input) &&
      !(await confirmAmountChange(storedSale, input.sale.amountMinor))
    ) {
      return null;
    }
    const savedEntryId = await save.mutateAsync({ ...input, entryId });
    if (entryId === undefined) {
      dispatch(entryLogged(input.sale.date));
    }
    setEntryId(savedEntryId);
    return savedEntryId;
  }

  return { storedSale, saveWithConfirmation };
}
