import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PressHandler } from './AppPressable';
import { Button } from './Button';
import { Card } from './Card';
import { StateMessage } from './StateMessage';
import { useAnnouncement } from './useAnnouncement';

interface LoadErrorProps {
  title: string;
  onRetry: PressHandler;
}

/** Replaces content that could not be read from the journal. */
export function LoadError({ title, onRetry }: LoadErrorProps): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(title);
  return (
    <Card>
      <StateMessage
        tone="warning"
        icon="triangle-exclamation"
        title={title}
        message={t('shared.loadErrorMessage')}>
        <Button label={t('shared.retry')} onPress={onRetry} />
      </StateMessage>
    </Card>
  );
}
