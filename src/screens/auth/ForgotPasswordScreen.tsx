import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { BackHeader } from '../../components/layout/BackHeader';
import { MessageScreen } from '../../components/layout/MessageScreen';
import { validateEmail } from '../../domain/account/fieldRules';
import { useAuthActions } from '../../hooks/session/useAuthActions';
import type { StackScreenProps } from '../../navigation/routes';
import { EmailField } from '../account/form/EmailField';
import { RequestForm } from '../account/form/RequestForm';
import { SubmitButton } from '../account/form/SubmitButton';
import { AuthFormLayout } from './AuthFormLayout';

export function ForgotPasswordScreen({
  navigation,
  route,
}: StackScreenProps<'ForgotPassword'>): ReactNode {
  const { t } = useTranslation();
  const { requestPasswordReset } = useAuthActions();
  const [email, setEmail] = useState(route.params?.email ?? '');
  const [isSent, setIsSent] = useState(false);

  if (isSent) {
    return (
      <MessageScreen
        header={<BackHeader />}
        icon="envelope-open-text"
        title={t('auth.resetForm.sentTitle')}
        message={t('auth.resetForm.sentMessage', { email })}>
        <Button
          label={t('auth.resetForm.backToSignIn')}
          onPress={() => navigation.popTo('SignIn', { email })}
        />
        <Button
          variant="text"
          label={t('auth.resetForm.tryAgain')}
          onPress={() => setIsSent(false)}
        />
      </MessageScreen>
    );
  }
  return (
    <RequestForm
      initialValues={{ email }}
      validators={{ email: validateEmail }}
      onSubmit={async values => {
        await requestPasswordReset(values.email);
        setEmail(values.email.trim());
        setIsSent(true);
      }}>
      <AuthFormLayout
        title={t('auth.resetForm.title')}
        message={t('auth.resetForm.message')}>
        <EmailField />
        <SubmitButton label={t('auth.resetForm.submit')} />
      </AuthFormLayout>
    </RequestForm>
  );
}
