import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { MessageScreen } from '../../components/layout/MessageScreen';
import { useConfirmation } from '../../components/overlay/ConfirmationProvider';
import { Ribbon } from '../../components/Ribbon';
import { useBackButton } from '../../components/useBackButton';
import { Wordmark } from '../../components/Wordmark';
import { useUnlockPrompt } from '../../hooks/lock/useUnlockPrompt';
import { useSignOut } from '../../hooks/session/useSignOut';
import { spacing } from '../../styles/metrics';

export function LockScreen(): ReactNode {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const signOut = useSignOut();
  const { data: result, isPending, mutateAsync: unlockApp } = useUnlockPrompt();
  // The back button must not close a screen or a sheet below the lock.
  useBackButton(() => {});
  useEffect(() => Keyboard.dismiss(), []);

  async function startPasswordSignIn(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('lock.recovery.title'),
      message: t('lock.recovery.message'),
      confirmLabel: t('lock.recovery.confirm'),
    });
    if (isConfirmed) {
      await signOut();
    }
  }

  return (
    <MessageScreen
      header={
        <>
          <Ribbon variant="faint" />
          <View style={styles.header}>
            <Wordmark />
          </View>
        </>
      }
      icon="lock"
      title={t('lock.locked.title')}
      message={t('lock.locked.message')}>
      {result !== undefined && result !== 'verified' && (
        <Banner tone="warning" message={t(`lock.locked.${result}`)} />
      )}
      <Button
        label={t('lock.locked.unlock')}
        icon="lock-open"
        isBusy={isPending}
        onPress={unlockApp}
      />
      <Button
        label={t('lock.recovery.label')}
        variant="text"
        onPress={startPasswordSignIn}
      />
    </MessageScreen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.gutter },
});
