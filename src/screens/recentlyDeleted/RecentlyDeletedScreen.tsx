import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ActionBar } from '../../components/layout/ActionBar';
import { BackHeader } from '../../components/layout/BackHeader';
import { Screen } from '../../components/layout/Screen';
import type { DeletedEntry } from '../../domain/activity/deletedEntry';
import { useDeletedEntries } from '../../hooks/activity/useDeletedEntries';
import { DeletedEntryList } from './DeletedEntryList';
import { DeletedEntrySheet } from './DeletedEntrySheet';
import { useDeletedEntryActions } from './useDeletedEntryActions';

export function RecentlyDeletedScreen(): ReactNode {
  const { t } = useTranslation();
  const entries = useDeletedEntries();
  const { restoreEntries, purgeEntries, isRestoring, isPurging } =
    useDeletedEntryActions();
  const [openedEntry, setOpenedEntry] = useState<DeletedEntry | null>(null);

  return (
    <Screen>
      <BackHeader title={t('recentlyDeleted.title')} />
      <DeletedEntryList
        entries={entries}
        onOpen={setOpenedEntry}
        onRestore={restoreEntries}
      />
      {entries.status === 'success' && entries.rows.length > 0 && (
        <ActionBar backgroundColor="surface" isRaised>
          <ButtonRow>
            <Button
              variant="dangerSoft"
              label={t('recentlyDeleted.purgeAll')}
              isBusy={isPurging}
              onPress={() => purgeEntries({ kind: 'all' })}
            />
            <Button
              label={t('recentlyDeleted.restoreAll')}
              isBusy={isRestoring}
              onPress={() => restoreEntries({ kind: 'all' })}
            />
          </ButtonRow>
        </ActionBar>
      )}
      {openedEntry && (
        <DeletedEntrySheet
          entry={openedEntry}
          onRestore={restoreEntries}
          onPurge={purgeEntries}
          onClose={() => setOpenedEntry(null)}
        />
      )}
    </Screen>
  );
}
