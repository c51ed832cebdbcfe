import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { LinkRow } from '../../components/list/LinkRow';
import { Dialog } from '../../components/overlay/Dialog';
import { useSignOut } from '../../hooks/session/useSignOut';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signOut = useSignOut();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function closeDialog(): void {
    setIsDialogOpen(false);
  }

  function openBackup(): void {
    closeDialog();
    navigation.navigate('Backup');
  }

  return (
    <>
      <LinkRow
        icon="right-from-bracket"
        title={t('account.signOut.label')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog
          title={t('account.signOut.title')}
          message={t('account.signOut.message')}
          onClose={closeDialog}>
          <Button label={t('account.signOut.label')} onPress={signOut} />
          <Button
            variant="secondary"
            label={t('account.backUpFirst')}
            onPress={openBackup}
          />
          <Button
            variant="text"
            label={t('shared.cancel')}
            onPress={closeDialog}
          />
        </Dialog>
      )}
    </>
  );
}
