import type { SubmissionErrors, ValidationErrors } from 'final-form';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { toSubmissionErrors } from '../../components/form/submissionErrors';
import { formatAmountInput } from '../../domain/amountInput';
import {
  type EntryFields,
  type EntryWithReceipt,
  MAX_NOTE_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../domain/entry';
import {
  type EntryFormErrors,
  type EntryFormValues,
  parseEntryForm,
} from '../../domain/entryForm';
import { useMoney } from '../../hooks/locale/useMoney';
import { EntryFormLayout } from './EntryFormLayout';

interface EntryFormProps {
  heading: string;
  initialFields: Partial<EntryFields> & Pick<EntryFields, 'date'>;
  /** The entry being edited. */
  storedEntry?: EntryWithReceipt;
  /** Resolves to false if the owner declines a confirmation. */
  onSave(fields: EntryFields): Promise<boolean>;
  /** The buttons of the action bar. */
  children: ReactNode;
}

/** Validates and submits an entry. A failed save keeps the form's contents. */
export function EntryForm({
  heading,
  initialFields,
  storedEntry,
  onSave,
  children,
}: EntryFormProps): ReactNode {
  const { t } = useTranslation();
  const { amountFormat } = useMoney();
  const { type = 'in', amountMinor, title = '', date, note } = initialFields;
  const amountText =
    amountMinor === undefined
      ? ''
      : formatAmountInput(amountMinor, amountFormat);

  function validateValues(values: EntryFormValues): ValidationErrors {
    const result = parseEntryForm(
      values,
      amountFormat,
      storedEntry?.amountMinor,
    );
    return 'errors' in result ? describeErrors(result.errors, t) : undefined;
  }

  async function submitValues(
    values: EntryFormValues,
  ): Promise<SubmissionErrors> {
    const result = parseEntryForm(
      values,
      amountFormat,
      storedEntry?.amountMinor,
    );
    return 'errors' in result
      ? describeErrors(result.errors, t)
      : toSubmissionErrors(onSave(result.fields), t);
  }

  return (
    <Form<EntryFormValues>
      initialValues={{ type, amountText, title, date, note: note ?? '' }}
      subscription={{}}
      validate={validateValues}
      onSubmit={submitValues}>
      {() => (
        <EntryFormLayout
          heading={heading}
          storedEntry={storedEntry}
          actions={children}
        />
      )}
    </Form>
  );
}

function describeErrors(
  { amountText, title, note }: EntryFormErrors,
  t: TFunction,
): ValidationErrors {
  const titleMessages = {
    required: t('entry.titleRequired'),
    tooLong: t('shared.tooLong', { maxLength: MAX_TITLE_LENGTH }),
  };
  return {
    amountText: amountText && t(`shared.amountErrors.${amountText}`),
    title: title && titleMessages[title],
    note: note && t('shared.tooLong', { maxLength: MAX_NOTE_LENGTH }),
  };
}
