import type { SubmissionErrors, ValidationErrors } from 'final-form';
import arrayMutators from 'final-form-arrays';
import { type ReactNode, useState } from 'react';
import { Form, FormSpy } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { toSubmissionErrors } from '../../../components/form/submissionErrors';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { BackHeader } from '../../../components/layout/BackHeader';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import type { ReceiptInput, Sale } from '../../../domain/receipt/receipt';
import {
  parseReceiptForm,
  type ReceiptFormContext,
  type ReceiptFormValues,
  toReceiptFormValues,
} from '../../../domain/receipt/receiptForm';
import { useCalendar } from '../../../hooks/locale/useCalendar';
import { useMoney } from '../../../hooks/locale/useMoney';
import { minHeight, spacing } from '../../../styles/metrics';
import { useReceiptNavigation } from '../useReceiptNavigation';
import { describeReceiptErrors } from './errorMessages';
import { ReceiptFormFields } from './ReceiptFormFields';
import { TotalBar } from './TotalBar';
import { useConfirmedSave } from './useConfirmedSave';

/** Suggestions show below a field, where the keyboard would cover them. */
const SUGGESTION_ROW_HEIGHT = minHeight.chip + spacing.xxl;

/** Saves the sale with its receipt, then opens the preview. */
export function ReceiptForm({
  initialSale,
}: {
  initialSale: Sale | null;
}): ReactNode {
  const { t } = useTranslation();
  const { amountFormat } = useMoney();
  const { today } = useCalendar();
  const { storedSale, saveWithConfirmation } = useConfirmedSave(
    initialSale?.id,
  );
  const { isTargetPrevious, openTarget } =
    useReceiptNavigation('ReceiptPreview');
  const [savedValues, setSavedValues] = useState(() =>
    toReceiptFormValues(initialSale, amountFormat, today),
  );
  const [isDirty, setIsDirty] = useState(false);
  const { allowRemoval } = useDiscardGuard(isDirty);
  const context: ReceiptFormContext = {
    format: amountFormat,
    fallbackTitle: t('receipt.editor.defaultSaleTitle'),
    storedAmountMinor: storedSale?.amountMinor,
  };
  const title = storedSale?.receipt
    ? t('receipt.editor.editTitle')
    : t('receipt.editor.newTitle');

  function validateValues(values: ReceiptFormValues): ValidationErrors {
    const result = parseReceiptForm(values, context);
    return 'errors' in result
      ? describeReceiptErrors(result.errors, t)
      : undefined;
  }

  async function submitValues(
    values: ReceiptFormValues,
  ): Promise<SubmissionErrors> {
    const result = parseReceiptForm(values, context);
    return 'errors' in result
      ? describeReceiptErrors(result.errors, t)
      : toSubmissionErrors(saveAndPreview(result.input, values), t);
  }

  async function saveAndPreview(
    input: ReceiptInput,
    values: ReceiptFormValues,
  ): Promise<boolean> {
    const entryId = await saveWithConfirmation(input);
    if (entryId === null) {
      return false;
    }
    setSavedValues(values);
    // An editor that stays below the preview must go on guarding new changes.
    if (isTargetPrevious()) {
      allowRemoval();
    }
    openTarget(entryId);
    return true;
  }

  return (
    <Form<ReceiptFormValues>
      initialValues={savedValues}
      mutators={{ ...arrayMutators }}
      subscription={{}}
      validate={validateValues}
      onSubmit={submitValues}>
      {() => (
        <ScrollScreen
          header={<BackHeader title={title} />}
          actions={<TotalBar context={context} />}
          actionBarColor="surface"
          keyboardOffset={SUGGESTION_ROW_HEIGHT}>
          <ReceiptFormFields isNewSale={storedSale === null} />
          <FormSpy
            subscription={{ dirty: true }}
            onChange={({ dirty = false }) => setIsDirty(dirty)}
          />
        </ScrollScreen>
      )}
    </Form>
  );
}
