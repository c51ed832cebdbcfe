import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../components/list/LinkRow';
import { useBackupStatus } from '../../hooks/backup/useBackup';
import { useBackupAgeFormat } from './useBackupAgeFormat';

export function BackupRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatBackupAge = useBackupAgeFormat();
  const { data: status } = useBackupStatus();
  return (
    <LinkRow
      icon="shield-halved"
      title={t('backup.title')}
      value={status && formatBackupAge(status.lastBackupAt)}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
