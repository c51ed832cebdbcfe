import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PressHandler } from '../../components/AppPressable';
import { Button } from '../../components/Button';
import { MessageScreen } from '../../components/layout/MessageScreen';
import { useSignOut } from '../../hooks/session/useSignOut';

interface JournalErrorScreenProps {
  cause: 'failed' | 'newerVersion';
  onRetry: PressHandler;
}

export function JournalErrorScreen({
  cause,
  onRetry,
}: JournalErrorScreenProps): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <MessageScreen
      tone="warning"
      icon="triangle-exclamation"
      title={t(`shell.journalError.${cause}.title`)}
      message={t(`shell.journalError.${cause}.message`)}>
      <Button label={t('shared.retry')} onPress={onRetry} />
      <Button
        label={t('account.signOut.label')}
        variant="text"
        onPress={signOut}
      />
    </MessageScreen>
  );
}
