import { type ReactNode, useState } from 'react';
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
  const confirmAndDelete = useConfirmedDeletion();
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteSelection(): Promise<void> {
    setIsDeleting(true);
    const isDeleted = await confirmAndDelete([...selectedIds]);
    setIsDeleting(false);
    if (isDeleted) {
      clearSelection();
    }
  }

  return (
    <ActionBar backgroundColor="surface">
      <Button
        variant="danger"
        icon="trash"
        label={t('activity.selection.delete', {
          countText: formatCount(selectedIds.size),
        })}
        isBusy={isDeleting}
        onPress={deleteSelection}
      />
    </ActionBar>
  );
}
