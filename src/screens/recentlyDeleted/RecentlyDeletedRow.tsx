import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../components/list/LinkRow';
import { useDeletedEntryCount } from '../../hooks/activity/useDeletedEntries';
import { useLocale } from '../../hooks/locale/useLocale';

export function RecentlyDeletedRow(): ReactNode {
  const { t } = useTranslation();
  const { formatCount } = useLocale();
  const navigation = useNavigation();
  const entryCount = useDeletedEntryCount({ kind: 'all' }) ?? 0;
  return (
    <LinkRow
      icon="trash"
      title={t('recentlyDeleted.title')}
      value={entryCount > 0 ? formatCount(entryCount) : undefined}
      onPress={() => navigation.navigate('RecentlyDeleted')}
    />
  );
}
