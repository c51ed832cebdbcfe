import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { StateMessage } from '../../../components/StateMessage';
import type { RestorePreview } from '../../../domain/backup/backup';
import { formatReceiptNumber } from '../../../domain/receiptNumber';
import { useLastRestore } from '../../../hooks/backup/useLastRestore';
import { useConfirmedRestoreUndo } from '../useConfirmedRestoreUndo';
import { BackupFileGroup } from './BackupFileGroup';
import { RestoreLayout } from './RestoreLayout';

interface DoneStepProps {
  preview: RestorePreview;
  nextReceiptNumber: number;
}

export function DoneStep({
  preview,
  nextReceiptNumber,
}: DoneStepProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: lastRestore } = useLastRestore();
  const { isUndoing, isUndone, undoRestore } = useConfirmedRestoreUndo();
  const title = t('backup.done.title');

  // The screen can close only after a render in which `isUndoing` is false.
  useEffect(() => {
    if (isUndone) {
      navigation.goBack();
    }
  }, [isUndone, navigation]);

  const actions = (
    <>
      <Button
        label={t('backup.done.openHome')}
        isDisabled={isUndoing}
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })
        }
      />
      {lastRestore && (
        <Button
          variant="text"
          icon="rotate-left"
          label={t('backup.undo.action')}
          isBusy={isUndoing}
          onPress={() => undoRestore(lastRestore)}
        />
      )}
    </>
  );

  return (
    <RestoreLayout isCentered announcement={title} actions={actions}>
      <StateMessage
        icon="check"
        title={title}
        message={t('backup.done.message', {
          receiptNumber: formatReceiptNumber(nextReceiptNumber),
        })}
      />
      <BackupFileGroup preview={preview} />
    </RestoreLayout>
  );
}
