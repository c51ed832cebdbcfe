import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { BackHeader } from '../../components/layout/BackHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { LinkRow } from '../../components/list/LinkRow';
import { Row } from '../../components/list/Row';
import { RowGroup } from '../../components/list/RowGroup';
import { validateCurrentPassword } from '../../domain/account/fieldRules';
import { useAccountActions } from '../../hooks/account/useAccountActions';
import { useSession } from '../../hooks/session/useSession';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing } from '../../styles/metrics';
import { PasswordField } from './form/PasswordField';
import { RequestForm } from './form/RequestForm';
import { SubmitButton } from './form/SubmitButton';

export function DeleteAccountScreen({
  navigation,
}: StackScreenProps<'DeleteAccount'>): ReactNode {
  const { t } = useTranslation();
  const { deleteAccount } = useAccountActions();

  return (
    <RequestForm
      initialValues={{ password: '' }}
      validators={{ password: validateCurrentPassword }}
      onSubmit={({ password }) => deleteAccount(password)}>
      <ScrollScreen
        header={<BackHeader title={t('account.deletion.title')} />}
        contentStyle={styles.content}>
        <DeletionConsequences />
        <RowGroup>
          <LinkRow
            icon="shield-halved"
            title={t('account.backUpFirst')}
            subtitle={t('account.deletion.backupMessage')}
            onPress={() => navigation.navigate('Backup')}
          />
        </RowGroup>
        <PasswordField
          label={t('account.deletion.password')}
          // Only the labelled button deletes, never the return key.
          enterKeyHint="done"
          onSubmitEditing={() => Keyboard.dismiss()}
        />
        {/* Not in the action bar, so it never shows without the password field. */}
        <SubmitButton variant="danger" label={t('account.deletion.submit')} />
      </ScrollScreen>
    </RequestForm>
  );
}

function DeletionConsequences(): ReactNode {
  const { t } = useTranslation();
  const { email } = useSession().user;
  return (
    <RowGroup>
      <Row
        isDestructive
        icon="user-xmark"
        title={t('account.deletion.accountTitle')}
        subtitle={t('account.deletion.accountMessage', { email })}
      />
      <Row
        isDestructive
        icon="trash"
        title={t('account.deletion.journalTitle')}
        subtitle={t('account.deletion.journalMessage')}
      />
      <Row
        icon="credit-card"
        title={t('account.deletion.subscriptionTitle')}
        subtitle={t('account.deletion.subscriptionMessage')}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
