import type { ReactNode } from 'react';
import { useFormState } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/form/FormTextField';
import { TextField } from '../../../components/form/TextField';
import { useFormField } from '../../../components/form/useFormField';
import {
  getDefaultTitle,
  hasFilledItems,
  type ReceiptFormValues,
} from '../../../domain/receipt/receiptForm';
import { useMoney } from '../../../hooks/locale/useMoney';
import { useDefaultDateSync } from '../../entry/useDefaultDateSync';
import { CustomerAndDateFields } from './CustomerAndDateFields';
import { ItemList } from './ItemList';
import { NoteField } from './NoteField';

export function ReceiptFormFields({
  isNewSale,
}: {
  isNewSale: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useMoney();
  const { items } = useFormState<ReceiptFormValues>({
    subscription: { values: true },
  }).values;
  // Stays registered while hidden: Final Form resets a field that mounts again.
  const amountField = useFormField<string>('amountText');
  useDefaultDateSync(isNewSale);

  return (
    <>
      <CustomerAndDateFields />
      <ItemList />
      {!hasFilledItems(items) && (
        <TextField
          label={t('receipt.editor.amount')}
          placeholder={formatMoney(0)}
          inputMode="decimal"
          value={amountField.value}
          error={amountField.error}
          onChangeText={amountField.onChange}
        />
      )}
      <FormTextField
        name="title"
        label={t('receipt.editor.saleTitle')}
        placeholder={getDefaultTitle(
          items,
          t('receipt.editor.defaultSaleTitle'),
        )}
        autoComplete="off"
        enterKeyHint="done"
      />
      <NoteField />
    </>
  );
}
