import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../components/list/LinkRow';

export function StatementRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LinkRow
      icon="file-lines"
      title={t('statement.title')}
      onPress={() => navigation.navigate('StatementExport')}
    />
  );
}
