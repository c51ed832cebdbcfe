import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../components/list/LinkRow';
import { useAppLock } from '../../hooks/lock/useAppLock';

export function SecurityRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isEnabled } = useAppLock();
  return (
    <LinkRow
      icon="lock"
      title={t('lock.title')}
      value={t(isEnabled ? 'lock.on' : 'lock.off')}
      onPress={() => navigation.navigate('Security')}
    />
  );
}
