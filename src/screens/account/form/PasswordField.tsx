import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FormTextField,
  type FormTextFieldProps,
} from '../../../components/form/FormTextField';
import { IconButton } from '../../../components/IconButton';
import {
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '../../../domain/account/fieldRules';
import { type FieldRef, useReturnKey } from './useReturnKey';

/** Tells iOS which passwords it may suggest. */
const PASSWORD_RULES = `minlength: ${MIN_PASSWORD_LENGTH}; maxlength: ${MAX_PASSWORD_LENGTH};`;

interface PasswordFieldProps extends Partial<FormTextFieldProps> {
  nextFieldRef?: FieldRef;
}

export function PasswordField({
  nextFieldRef,
  ...fieldProps
}: PasswordFieldProps): ReactNode {
  const { t } = useTranslation();
  const returnKeyProps = useReturnKey(nextFieldRef);
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      name="password"
      label={t('account.fields.password')}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      accessory={
        <IconButton
          icon={isVisible ? 'eye-slash' : 'eye'}
          label={
            isVisible
              ? t('account.fields.hidePassword')
              : t('account.fields.showPassword')
          }
          color="textSecondary"
          backgroundColor="transparent"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...returnKeyProps}
      {...fieldProps}
    />
  );
}

export function NewPasswordField(fieldProps: PasswordFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PasswordField
      autoComplete="new-password"
      passwordRules={PASSWORD_RULES}
      placeholder={t('account.fields.newPasswordPlaceholder', {
        minPasswordLength: MIN_PASSWORD_LENGTH,
      })}
      {...fieldProps}
    />
  );
}
