import { createTitleKey } from './searchText';

/** Starter titles show until the journal has this many money-out entries. */
export const STARTER_ENTRY_LIMIT = 10;

export interface TitleSuggestion {
  title: string;
  /** The title's last amount. A starter title has none. */
  amountMinor?: number;
}

/** Appends the starter titles that are not among the recent ones. */
export function appendStarterTitles(
  recentTitles: readonly TitleSuggestion[],
  starterTitles: readonly string[],
): TitleSuggestion[] {
  const recentKeys = new Set(
    recentTitles.map(({ title }) => createTitleKey(title)),
  );
  return [
    ...recentTitles,
    ...starterTitles
      .filter(title => !recentKeys.has(createTitleKey(title)))
      .map(title => ({ title })),
  ];
}
