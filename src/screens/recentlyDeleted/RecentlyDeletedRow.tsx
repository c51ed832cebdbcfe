import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../components/list/LinkRow';

export function RecentlyDeletedRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LinkRow
      icon="trash"
      title={t('recentlyDeleted.title')}
      onPress={() => navigation.navigate('RecentlyDeleted')}
    />
  );
}
