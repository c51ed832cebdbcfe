import { FORM_ERROR, type SubmissionErrors } from 'final-form';
import type { ReactNode } from 'react';
import { Form, type FormRenderProps } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useConfirmation } from '../../../components/overlay/ConfirmationProvider';
import type { RestorePreview } from '../../../domain/backup/backup';
import {
  MAX_TYPED_RECEIPT_NUMBER,
  parseNextReceiptNumber,
} from '../../../domain/backup/nextReceiptNumber';
import { useSnackbar } from '../../../hooks/useSnackbar';

interface RestoreFormValues {
  nextReceiptNumber: string;
}

interface RestoreFormProps {
  preview: RestorePreview;
  onRestore(nextReceiptNumber: number): Promise<void>;
  children(form: FormRenderProps<RestoreFormValues>): ReactNode;
}

/** Validates the receipt number, and asks before it replaces a journal. */
export function RestoreForm({
  preview: { journal, minReceiptNumber, replacesSnapshot },
  onRestore,
  children,
}: RestoreFormProps): ReactNode {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();

  function confirmReplacement(): Promise<boolean> {
    const sentences = [
      t('backup.confirmation.message'),
      t(
        `backup.confirmation.${replacesSnapshot ? 'replacesSnapshot' : 'canUndo'}`,
      ),
    ];
    return requestConfirmation({
      title: t('backup.confirmation.title'),
      message: sentences.join(' '),
      confirmLabel: t('backup.confirmation.confirm'),
      isDestructive: true,
    });
  }

  async function restoreJournal(nextReceiptNumber: number): Promise<void> {
    Keyboard.dismiss();
    if (journal === null) {
      await onRestore(nextReceiptNumber);
      // Completing Setup has closed this screen before its last step.
      showSnackbar(t('backup.done.title'));
    } else if (await confirmReplacement()) {
      await onRestore(nextReceiptNumber);
    }
  }

  async function submitValues({
    nextReceiptNumber,
  }: RestoreFormValues): Promise<SubmissionErrors> {
    const result = parseNextReceiptNumber(nextReceiptNumber, minReceiptNumber);
    if ('error' in result) {
      return {
        nextReceiptNumber: t(`backup.receiptNumber.errors.${result.error}`, {
          minReceiptNumber,
          maxReceiptNumber: MAX_TYPED_RECEIPT_NUMBER,
        }),
      };
    }
    try {
      await restoreJournal(result.receiptNumber);
      return undefined;
    } catch {
      return { [FORM_ERROR]: t('backup.preview.failed') };
    }
  }

  return (
    <Form<RestoreFormValues>
      initialValues={{ nextReceiptNumber: String(minReceiptNumber) }}
      onSubmit={submitValues}>
      {children}
    </Form>
  );
}
