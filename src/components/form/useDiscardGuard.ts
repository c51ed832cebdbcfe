import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../overlay/ConfirmationProvider';

interface DiscardGuard {
  /** Lets the screen close without a confirmation, as after a save. */
  allowRemoval(): void;
}

/** While `hasUnsavedChanges`, closing the screen requires a confirmation. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isRemovalAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canRemove =
      isRemovalAllowedRef.current ||
      (await requestConfirmation({
        title: t('shared.discard.title'),
        message: t('shared.discard.message'),
        confirmLabel: t('shared.discard.confirm'),
        cancelLabel: t('shared.discard.cancel'),
        isDestructive: true,
      }));
    if (canRemove) {
      navigation.dispatch(data.action);
    }
  });

  return {
    allowRemoval() {
      isRemovalAllowedRef.current = true;
    },
  };
}
