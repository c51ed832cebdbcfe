import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/form/FormTextField';
import { type FieldRef, useReturnKey } from './useReturnKey';

interface EmailFieldProps {
  label?: string;
  nextFieldRef?: FieldRef;
}

export function EmailField({
  label,
  nextFieldRef,
}: EmailFieldProps): ReactNode {
  const { t } = useTranslation();
  const returnKeyProps = useReturnKey(nextFieldRef);
  return (
    <FormTextField
      name="email"
      label={label ?? t('account.fields.email')}
      placeholder={t('account.fields.emailPlaceholder')}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      // iOS pairs a saved password only with a `username` field.
      textContentType="username"
      {...returnKeyProps}
    />
  );
}
