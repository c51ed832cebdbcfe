import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Button } from '../../components/Button';
import { useFormField } from '../../components/form/useFormField';
import {
  validateCurrentPassword,
  validateEmail,
} from '../../domain/account/fieldRules';
import { useAuthActions } from '../../hooks/session/useAuthActions';
import type { StackScreenProps } from '../../navigation/routes';
import { EmailField } from '../account/form/EmailField';
import { PasswordField } from '../account/form/PasswordField';
import { RequestForm } from '../account/form/RequestForm';
import { SubmitButton } from '../account/form/SubmitButton';
import { AuthFormLayout } from './AuthFormLayout';
import { FooterLink } from './FooterLink';

export function SignInScreen({
  navigation,
  route,
}: StackScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const { signIn } = useAuthActions();
  const passwordRef = useRef<TextInput>(null);

  return (
    <RequestForm
      initialValues={{ email: route.params?.email ?? '', password: '' }}
      validators={{ email: validateEmail, password: validateCurrentPassword }}
      onSubmit={signIn}>
      <AuthFormLayout
        title={t('auth.signInForm.title')}
        message={t('auth.signInForm.message')}>
        <EmailField nextFieldRef={passwordRef} />
        <PasswordField ref={passwordRef} />
        <SubmitButton label={t('auth.signIn')} />
        <ForgotPasswordLink />
        <FooterLink
          prompt={t('auth.signInForm.createAccountPrompt')}
          label={t('auth.createAccount')}
          onPress={email => navigation.replace('CreateAccount', { email })}
        />
      </AuthFormLayout>
    </RequestForm>
  );
}

function ForgotPasswordLink(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const email = useFormField<string>('email').value;
  return (
    <Button
      variant="text"
      label={t('auth.signInForm.forgotPassword')}
      onPress={() => navigation.navigate('ForgotPassword', { email })}
    />
  );
}
