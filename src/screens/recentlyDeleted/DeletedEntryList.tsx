import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { EntryRow } from '../../components/list/EntryRow';
import { PagedCardList } from '../../components/list/PagedCardList';
import { StateMessage } from '../../components/StateMessage';
import {
  countRemainingDays,
  type DeletedEntry,
  type DeletedEntryFilter,
  RETENTION_DAY_COUNT,
} from '../../domain/activity/deletedEntry';
import type { PagedRows } from '../../hooks/activity/usePagedRows';
import { useCalendar } from '../../hooks/locale/useCalendar';
import { useLocale } from '../../hooks/locale/useLocale';
import { minHeight } from '../../styles/metrics';

interface DeletedEntryListProps {
  entries: PagedRows<DeletedEntry>;
  onOpen(entry: DeletedEntry): void;
  onRestore(filter: DeletedEntryFilter): Promise<void>;
}

export function DeletedEntryList({
  entries,
  onOpen,
  onRestore,
}: DeletedEntryListProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const { today } = useCalendar();
  const retention = { dayCount: RETENTION_DAY_COUNT };

  function renderRow(entry: DeletedEntry): ReactNode {
    return (
      <EntryRow
        entry={entry}
        subtitle={formatDate(entry.date, 'monthDayYear')}
        button={
          <IconButton
            icon="rotate-left"
            size={minHeight.chip}
            label={t('recentlyDeleted.restoreEntry', { title: entry.title })}
            onPress={() => onRestore({ kind: 'entry', entryId: entry.id })}
          />
        }
        onPress={() => onOpen(entry)}
      />
    );
  }

  return (
    <PagedCardList
      pagedRows={entries}
      getSectionKey={entry => countRemainingDays(entry.deletedAt, today)}
      getSectionHeader={entry => ({
        title: t('recentlyDeleted.daysLeft', {
          count: countRemainingDays(entry.deletedAt, today),
        }),
      })}
      renderRow={renderRow}
      header={
        <AppText variant="label" weight="regular" color="textSecondary">
          {t('recentlyDeleted.explanation', retention)}
        </AppText>
      }
      emptyState={
        <StateMessage
          icon="trash"
          title={t('recentlyDeleted.empty.title')}
          message={t('recentlyDeleted.empty.message', retention)}
        />
      }
      errorTitle={t('recentlyDeleted.loadFailed')}
    />
  );
}
