import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useFormField } from '../../components/form/useFormField';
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
}: StackScreenProps<'CreateAccount'>): ReactNode {
  const { t } = useTranslation();
  const { signUp } = useAuthActions();
  const passwordRef = useRef<TextInput>(null);

  return (
    <RequestForm
      initialValues={{ email: '', password: '' }}
      validators={{ email: validateEmail, password: validateNewPassword }}
      onSubmit={signUp}>
      <AuthFormLayout
        title={t('auth.createAccountForm.title')}
        message={t('auth.createAccountForm.message')}>
        <EmailField nextFieldRef={passwordRef} />
        <NewPasswordField ref={passwordRef} />
        <SubmitButton label={t('auth.createAccount')} />
        <SignInLink
          onPress={email => navigation.replace('SignIn', { email })}
        />
      </AuthFormLayout>
    </RequestForm>
  );
}

function SignInLink({ onPress }: { onPress(email: string): void }): ReactNode {
  const { t } = useTranslation();
  const email = useFormField<string>('email').value;
  return (
    <FooterLink
      prompt={t('auth.createAccountForm.signInPrompt')}
      label={t('auth.signIn')}
      onPress={() => onPress(email)}
    />
  );
}
