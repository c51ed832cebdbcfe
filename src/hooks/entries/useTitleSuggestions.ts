import { useTranslation } from 'react-i18next';
import { hasEntries } from '../../db/entries/entryCount';
import type { EntryType } from '../../domain/entry';
import {
  appendStarterTitles,
  STARTER_ENTRY_LIMIT,
  type TitleSuggestion,
} from '../../domain/titleSuggestions';
import { useJournalQuery } from '../journal/useJournalQuery';
import { useRecentTitles } from './useRecentTitles';

/** Loads both types at once, so that the type toggle causes no layout jump. */
export function useTitleSuggestions(): Record<EntryType, TitleSuggestion[]> {
  const { t } = useTranslation();
  const { data: recentInTitles = [] } = useRecentTitles('in');
  const { data: recentOutTitles = [] } = useRecentTitles('out');
  const { data: isStarterLimitReached = true } = useJournalQuery(
    ['starterLimit'],
    ({ database }) =>
      hasEntries(database, { type: 'out', minCount: STARTER_ENTRY_LIMIT }),
  );
  const starterTitles = isStarterLimitReached
    ? []
    : t('entry.starterTitles', { returnObjects: true });
  return {
    in: recentInTitles,
    out: appendStarterTitles(recentOutTitles, starterTitles),
  };
}
