import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Spinner } from '../../../components/Spinner';
import { StateMessage } from '../../../components/StateMessage';
import { RestoreLayout } from './RestoreLayout';

export function CheckingStep(): ReactNode {
  const { t } = useTranslation();
  const title = t('backup.checking.title');
  return (
    <RestoreLayout isCentered announcement={title}>
      <StateMessage
        icon="file-shield"
        title={title}
        message={t('backup.checking.message')}
      />
      <Spinner size="large" color="primary" />
    </RestoreLayout>
  );
}
