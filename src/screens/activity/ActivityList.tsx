import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedCardList } from '../../components/list/PagedCardList';
import type { ActivityEntry } from '../../domain/activity/activityEntry';
import { isFilterActive } from '../../domain/activity/filterValues';
import type { EntryFilter } from '../../domain/entry';
import { useActivityEntries } from '../../hooks/activity/useActivityQueries';
import { useMoney } from '../../hooks/locale/useMoney';
import { useRelativeDateFormat } from '../../hooks/locale/useRelativeDateFormat';
import { NoEntries, NoResults } from './ActivityEmptyStates';
import { ActivityRow } from './ActivityRow';
import { FilterSummary } from './FilterSummary';
import type { EntrySelection } from './useEntrySelection';

interface ActivityListProps {
  filter: EntryFilter;
  selection: EntrySelection;
  onClearFilter(): void;
}

export function ActivityList({
  filter,
  selection,
  onClearFilter,
}: ActivityListProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useMoney();
  const formatDay = useRelativeDateFormat('weekdayMonthDay');
  const entries = useActivityEntries(filter);
  const listRef = useRef<FlashListRef<ActivityEntry>>(null);
  const isFiltered = isFilterActive(filter);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  return (
    <PagedCardList
      ref={listRef}
      pagedRows={entries}
      getSectionKey={entry => entry.date}
      getSectionHeader={entry => ({
        title: formatDay(entry.date),
        value: formatMoney(entry.dayNetMinor, { showPlusSign: true }),
      })}
      renderRow={entry => (
        <ActivityRow
          entry={entry}
          isSelecting={selection.isSelecting}
          isSelected={selection.selectedIds.has(entry.id)}
          onToggle={selection.toggleEntry}
        />
      )}
      header={
        isFiltered && (
          <FilterSummary
            filter={filter}
            hasFirstPage={!entries.isPlaceholder}
          />
        )
      }
      footnote={selection.isSelecting ? undefined : t('activity.gestureHint')}
      emptyState={
        isFiltered ? <NoResults onClearFilter={onClearFilter} /> : <NoEntries />
      }
      errorTitle={t('activity.loadFailed')}
    />
  );
}
