import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { BackHeader } from '../../components/layout/BackHeader';
import { BusyContent } from '../../components/layout/BusyContent';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { LinkRow } from '../../components/list/LinkRow';
import { RowGroup } from '../../components/list/RowGroup';
import { useBackupSharing } from '../../hooks/backup/useBackupSharing';
import { useLastRestore } from '../../hooks/backup/useLastRestore';
import type { StackScreenProps } from '../../navigation/routes';
import { BackupOverview } from './BackupOverview';
import { useConfirmedRestoreUndo } from './useConfirmedRestoreUndo';
import { useInstantFormat } from './useInstantFormat';

export function BackupScreen({
  navigation,
}: StackScreenProps<'Backup'>): ReactNode {
  const { t } = useTranslation();
  const formatInstant = useInstantFormat();
  const sharing = useBackupSharing();
  const { data: lastRestore } = useLastRestore();
  const { isUndoing, undoRestore } = useConfirmedRestoreUndo();
  // The share sheet would otherwise open over another screen.
  usePreventRemove(sharing.isPreparing, () => {});
  const isBusy = sharing.isPreparing || isUndoing;
  const busyLabel = t(isUndoing ? 'backup.undo.busy' : 'backup.sharing.busy');

  function openRestore(): void {
    // The result of a backup does not apply to a journal that replaces it.
    sharing.clearResult();
    navigation.navigate('Restore');
  }

  const actions = (
    <>
      {sharing.hasSucceeded && (
        <Banner tone="success" message={t('backup.sharing.done')} />
      )}
      {sharing.hasFailed && (
        <Banner tone="danger" message={t('backup.sharing.failed')} />
      )}
      <Button
        icon="arrow-up-from-bracket"
        label={isBusy ? busyLabel : t('backup.backUpNow')}
        isBusy={isBusy}
        onPress={sharing.startBackup}
      />
    </>
  );

  return (
    <ScrollScreen
      header={<BackHeader title={t('backup.title')} />}
      actions={actions}>
      <BusyContent isBusy={isBusy}>
        <BackupOverview />
        <RowGroup>
          <LinkRow
            icon="clock-rotate-left"
            title={t('backup.restore.title')}
            subtitle={t('backup.restore.subtitle')}
            onPress={openRestore}
          />
          {lastRestore && (
            <LinkRow
              isDestructive
              icon="rotate-left"
              title={t('backup.undo.action')}
              subtitle={t('backup.undo.restoredAt', {
                instant: formatInstant(lastRestore.restoredAt),
              })}
              onPress={() => undoRestore(lastRestore)}
            />
          )}
        </RowGroup>
      </BusyContent>
    </ScrollScreen>
  );
}
