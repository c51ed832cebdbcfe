import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../components/list/LinkRow';

export function BackupRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LinkRow
      icon="shield-halved"
      title={t('backup.title')}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
