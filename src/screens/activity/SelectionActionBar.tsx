import { useIsMutating } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ActionBar } from '../../components/layout/ActionBar';
import { useLocale } from '../../hooks/locale/useLocale';
import { useConfirmedDeletion } from './useConfirmedDeletion';
import type { EntrySelection } from './useEntrySelection';

export function SelectionActionBar({
  selection: { selectedIds, clearSelection },
}: {
  selection: EntrySelection;
}): ReactNode {
  const { t } = useTranslation();
  const { formatCount } = useLocale();
  const deleteWithConfirmation = useConfirmedDeletion();
  // Also true while Select all runs, when the count is about to change.
  const isBusy = useIsMutating() > 0;

  async function deleteSelection(): Promise<void> {
    if (await deleteWithConfirmation([...selectedIds])) {
      clearSelection();
    }
  }

  return (
    <ActionBar backgroundColor="surface" isRaised>
      <Button
        variant="danger"
        icon="trash"
        label={t('activity.selection.delete', {
          countText: formatCount(selectedIds.size),
        })}
        isBusy={isBusy}
        onPress={deleteSelection}
      />
    </ActionBar>
  );
}
