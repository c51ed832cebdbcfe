import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import {
  validateCurrentPassword,
  validateNewPassword,
} from '../../domain/account/fieldRules';
import { useAccountActions } from '../../hooks/account/useAccountActions';
import { AccountFormLayout } from './AccountFormLayout';
import { NewPasswordField, PasswordField } from './form/PasswordField';
import { RequestForm } from './form/RequestForm';
import { SubmitButton } from './form/SubmitButton';
import { useCloseWithMessage } from './useCloseWithMessage';

export function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const { changePassword } = useAccountActions();
  const closeWithMessage = useCloseWithMessage();
  const newPasswordRef = useRef<TextInput>(null);

  return (
    <RequestForm
      initialValues={{ password: '', newPassword: '' }}
      validators={{
        password: validateCurrentPassword,
        newPassword: validateNewPassword,
      }}
      onSubmit={async ({ password, newPassword }) => {
        await changePassword(password, newPassword);
        closeWithMessage(t('account.changePassword.done'));
      }}>
      <AccountFormLayout
        title={t('account.changePassword.title')}
        intro={{ icon: 'key', message: t('account.changePassword.message') }}
        submitButton={
          <SubmitButton label={t('account.changePassword.submit')} />
        }>
        <PasswordField
          label={t('account.changePassword.currentPassword')}
          nextFieldRef={newPasswordRef}
        />
        <NewPasswordField
          ref={newPasswordRef}
          name="newPassword"
          label={t('account.changePassword.newPassword')}
        />
      </AccountFormLayout>
    </RequestForm>
  );
}
