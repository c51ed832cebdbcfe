import { type ReactNode, useEffect, useRef } from 'react';
import { useForm, useFormState } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { FormTextField } from '../../components/form/FormTextField';
import { useFormField } from '../../components/form/useFormField';
import { formatAmountInput } from '../../domain/amountInput';
import type { EntryType } from '../../domain/entry';
import type { EntryFormValues } from '../../domain/entryForm';
import { createTitleKey } from '../../domain/searchText';
import type { TitleSuggestion } from '../../domain/titleSuggestions';
import { useTitleSuggestions } from '../../hooks/entries/useTitleSuggestions';
import { useMoney } from '../../hooks/locale/useMoney';

interface TitleFieldProps {
  onFocus(): void;
  /** Called when the return key is pressed while the amount is empty. */
  onAmountMissing(): void;
}

/** The title input, and chips for recent and starter titles. */
export function TitleField({
  onFocus,
  onAmountMissing,
}: TitleFieldProps): ReactNode {
  const { t } = useTranslation();
  const { amountFormat } = useMoney();
  const form = useForm<EntryFormValues>();
  const { submitFailed, modifiedSinceLastSubmit } = useFormState({
    subscription: { submitFailed: true, modifiedSinceLastSubmit: true },
  });
  const hasJustFailed = submitFailed && !modifiedSinceLastSubmit;
  const type = useFormField<EntryType>('type').value;
  const titleKey = createTitleKey(useFormField<string>('title').value);
  const suggestions = useTitleSuggestions()[type];
  const inputRef = useRef<TextInput>(null);
  const suggestedAmountRef = useRef('');

  // On a small screen the keypad hides the title and its error message.
  useEffect(() => {
    const { errors } = form.getState();
    if (hasJustFailed && errors?.title && !errors.amountText) {
      inputRef.current?.focus();
    }
  }, [form, hasJustFailed]);

  /** Fills in the amount too, unless the owner has entered one. */
  function applySuggestion({ title, amountMinor }: TitleSuggestion): void {
    const { amountText } = form.getState().values;
    form.change('title', title);
    if (amountText === '' || amountText === suggestedAmountRef.current) {
      suggestedAmountRef.current =
        amountMinor === undefined
          ? ''
          : formatAmountInput(amountMinor, amountFormat);
      form.change('amountText', suggestedAmountRef.current);
    }
  }

  return (
    <>
      <FormTextField
        ref={inputRef}
        name="title"
        label={t('entry.title')}
        isLabelHidden
        placeholder={t(`entry.titlePlaceholder.${type}`)}
        autoComplete="off"
        enterKeyHint="done"
        onFocus={onFocus}
        onSubmitEditing={() => {
          if (form.getState().values.amountText === '') {
            onAmountMissing();
          }
        }}
      />
      {suggestions.length > 0 && (
        <ChipRow key={type}>
          {suggestions.map(suggestion => (
            <Chip
              key={suggestion.title}
              label={suggestion.title}
              tone="muted"
              isSelected={createTitleKey(suggestion.title) === titleKey}
              onPress={() => applySuggestion(suggestion)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
