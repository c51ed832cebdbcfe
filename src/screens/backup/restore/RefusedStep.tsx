import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PressHandler } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { StateMessage } from '../../../components/StateMessage';
import {
  type BackupErrorCode,
  MAX_BACKUP_MEGABYTES,
} from '../../../domain/backup/backup';
import { RestoreLayout } from './RestoreLayout';

interface RefusedStepProps {
  errorCode: BackupErrorCode;
  onPick: PressHandler;
}

export function RefusedStep({
  errorCode,
  onPick,
}: RefusedStepProps): ReactNode {
  const { t } = useTranslation();
  const title = t(`backup.refusals.${errorCode}.title`);
  const actions = (
    <>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('backup.refusals.unchanged')}
      </AppText>
      <Button
        icon="folder-open"
        label={t('shared.chooseAnotherFile')}
        onPress={onPick}
      />
    </>
  );
  return (
    <RestoreLayout isCentered announcement={title} actions={actions}>
      <StateMessage
        tone="warning"
        icon="file-circle-exclamation"
        title={title}
        message={t(`backup.refusals.${errorCode}.message`, {
          maxMegabytes: MAX_BACKUP_MEGABYTES,
        })}
      />
    </RestoreLayout>
  );
}
