import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../components/list/LinkRow';

export function SecurityRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LinkRow
      icon="lock"
      title={t('lock.title')}
      onPress={() => navigation.navigate('Security')}
    />
  );
}
