import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import {
  validateCurrentPassword,
  validateEmail,
} from '../../domain/account/fieldRules';
import { useAccountActions } from '../../hooks/account/useAccountActions';
import { useSession } from '../../hooks/session/useSession';
import { AccountFormLayout } from './AccountFormLayout';
import { EmailField } from './form/EmailField';
import { PasswordField } from './form/PasswordField';
import { RequestForm } from './form/RequestForm';
import { SubmitButton } from './form/SubmitButton';
import { useCloseWithMessage } from './useCloseWithMessage';

export function ChangeEmailScreen(): ReactNode {
  const { t } = useTranslation();
  const { email } = useSession().user;
  const { changeEmail } = useAccountActions();
  const closeWithMessage = useCloseWithMessage();
  const passwordRef = useRef<TextInput>(null);

  return (
    <RequestForm
      initialValues={{ email: '', password: '' }}
      validators={{ email: validateEmail, password: validateCurrentPassword }}
      onSubmit={async credentials => {
        await changeEmail(credentials);
        closeWithMessage(t('account.changeEmail.done'));
      }}>
      <AccountFormLayout
        title={t('account.changeEmail.title')}
        intro={{
          icon: 'envelope',
          message: t('account.changeEmail.message', { email }),
        }}
        submitButton={<SubmitButton label={t('account.changeEmail.submit')} />}>
        <EmailField
          label={t('account.changeEmail.newEmail')}
          nextFieldRef={passwordRef}
        />
        <PasswordField ref={passwordRef} />
      </AccountFormLayout>
    </RequestForm>
  );
}
