import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import {
  validateEmail,
  validateNewPassword,
} from '../../domain/account/fieldRules';
import { useAuthActions } from '../../hooks/session/useAuthActions';
import type { StackScreenProps } from '../../navigation/routes';
import { EmailField } from '../account/form/EmailField';
import { NewPasswordField } from '../account/form/PasswordField';
import { RequestForm } from '../account/form/RequestForm';
import { SubmitButton } from '../account/form/SubmitButton';
import { AuthFormLayout } from './AuthFormLayout';
import { FooterLink } from './FooterLink';

export function CreateAccountScreen({
  navigation,
  route,
}: StackScreenProps<'CreateAccount'>): ReactNode {
  const { t } = useTranslation();
  const { signUp } = useAuthActions();
  const passwordRef = useRef<TextInput>(null);

  return (
    <RequestForm
      initialValues={{ email: route.params?.email ?? '', password: '' }}
      validators={{ email: validateEmail, password: validateNewPassword }}
      onSubmit={signUp}>
      <AuthFormLayout
        title={t('auth.createAccountForm.title')}
        message={t('auth.createAccountForm.message')}>
        <EmailField nextFieldRef={passwordRef} />
        <NewPasswordField ref={passwordRef} />
        <SubmitButton label={t('auth.createAccount')} />
        <FooterLink
          prompt={t('auth.createAccountForm.signInPrompt')}
          label={t('auth.signIn')}
          onPress={email => navigation.replace('SignIn', { email })}
        />
      </AuthFormLayout>
    </RequestForm>
  );
}
