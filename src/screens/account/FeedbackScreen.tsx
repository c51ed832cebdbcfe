import { type ReactNode, useState } from 'react';
import { useFormState } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/form/FormTextField';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { MessageScreen } from '../../components/layout/MessageScreen';
import { validateFeedbackMessage } from '../../domain/account/fieldRules';
import { useAccountActions } from '../../hooks/account/useAccountActions';
import {
  type FeedbackAttachment,
  useFeedbackAttachment,
} from '../../hooks/account/useFeedbackAttachment';
import { useSession } from '../../hooks/session/useSession';
import type { StackScreenProps } from '../../navigation/routes';
import { AccountFormLayout } from './AccountFormLayout';
import { AttachmentField } from './AttachmentField';
import { RequestForm } from './form/RequestForm';
import { SubmitButton } from './form/SubmitButton';

export function FeedbackScreen({
  navigation,
}: StackScreenProps<'Feedback'>): ReactNode {
  const { t } = useTranslation();
  const { sendFeedback } = useAccountActions();
  const attachment = useFeedbackAttachment();
  const [isSent, setIsSent] = useState(false);

  if (isSent) {
    return (
      <MessageScreen
        icon="paper-plane"
        title={t('account.feedback.sentTitle')}
        message={t('account.feedback.sentMessage')}>
        <Button label={t('shared.done')} onPress={navigation.goBack} />
      </MessageScreen>
    );
  }
  return (
    <RequestForm
      initialValues={{ message: '' }}
      validators={{ message: validateFeedbackMessage }}
      onSubmit={async ({ message }) => {
        await sendFeedback(message, attachment.image);
        setIsSent(true);
      }}>
      <FeedbackFields attachment={attachment} />
    </RequestForm>
  );
}

function FeedbackFields({
  attachment,
}: {
  attachment: FeedbackAttachment;
}): ReactNode {
  const { t } = useTranslation();
  const { email } = useSession().user;
  const { dirty } = useFormState({ subscription: { dirty: true } });
  useDiscardGuard(dirty || attachment.image !== null);

  return (
    <AccountFormLayout
      title={t('account.feedback.title')}
      intro={{
        icon: 'comment-dots',
        message: t('account.feedback.message', { email }),
      }}
      submitButton={
        <SubmitButton
          icon="paper-plane"
          label={t('account.feedback.submit')}
          isDisabled={attachment.isPicking}
        />
      }>
      <FormTextField
        multiline
        minHeight={140}
        name="message"
        label={t('account.feedback.messageLabel')}
        placeholder={t('account.feedback.messagePlaceholder')}
      />
      <AttachmentField attachment={attachment} />
      <AppText variant="caption" color="textSecondary">
        {t('account.feedback.privacyNote')}
      </AppText>
    </AccountFormLayout>
  );
}
