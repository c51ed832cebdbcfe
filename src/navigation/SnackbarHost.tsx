import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Snackbar } from '../components/overlay/Snackbar';
import { useUndoDeletion } from '../hooks/entries/useEntryDeletion';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import {
  snackbarDismissed,
  type SnackbarContent,
} from '../store/snackbarSlice';

const SNACKBAR_DURATION_MS = 5000;

/** Shows the store's snackbar, and dismisses it after five seconds. */
export function SnackbarHost(): ReactNode {
  const snackbar = useAppSelector(state => state.snackbar);
  const dispatch = useAppDispatch();

  useEffect(() => {
    if (snackbar === null) {
      return undefined;
    }
    const timer = setTimeout(
      () => dispatch(snackbarDismissed()),
      SNACKBAR_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [snackbar, dispatch]);

  if (snackbar === null) {
    return null;
  }
  const { message, undoDeletionId } = snackbar;
  return undoDeletionId === undefined ? (
    <Snackbar message={message} />
  ) : (
    <UndoSnackbar message={message} undoDeletionId={undoDeletionId} />
  );
}

function UndoSnackbar({
  message,
  undoDeletionId,
}: Required<SnackbarContent>): ReactNode {
  const { t } = useTranslation();
  const undoDeletion = useUndoDeletion();
  return (
    <Snackbar
      message={message}
      action={{
        label: t('shared.undo'),
        onPress: () => undoDeletion(undoDeletionId),
      }}
    />
  );
}
