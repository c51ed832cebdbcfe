import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../components/list/LinkRow';
import { useSignOut } from '../../hooks/session/useSignOut';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <LinkRow
      icon="right-from-bracket"
      title={t('account.signOut')}
      onPress={signOut}
    />
  );
}
