import { createTitleKey, normalizeSearchText } from '../searchText';

const MAX_SUGGESTION_COUNT = 6;

export interface Suggestion {
  text: string;
}

export interface ItemSuggestion extends Suggestion {
  unitPriceMinor: number;
}

export type SuggestionSearch<Candidate> = (typedText: string) => Candidate[];

/**
 * Returns a search over `candidates`, which are ordered newest first. Of several
 * spellings it keeps the newest. A match at the start comes before the others.
 */
export function createSuggestionSearch<Candidate extends Suggestion>(
  candidates: readonly Candidate[],
): SuggestionSearch<Candidate> {
  const records = removeOlderSpellings(candidates).map(candidate => ({
    candidate,
    searchText: normalizeSearchText(candidate.text),
  }));

  return typedText => {
    const query = normalizeSearchText(typedText);
    return [
      ...records.filter(record => record.searchText.startsWith(query)),
      ...records.filter(record => record.searchText.indexOf(query) > 0),
    ]
      .slice(0, MAX_SUGGESTION_COUNT)
      .map(record => record.candidate);
  };
}

function removeOlderSpellings<Candidate extends Suggestion>(
  candidates: readonly Candidate[],
): Candidate[] {
  const candidatesByKey = new Map<string, Candidate>();
  for (const candidate of candidates) {
    const key = createTitleKey(candidate.text);
    if (!candidatesByKey.has(key)) {
      candidatesByKey.set(key, candidate);
    }
  }
  return [...candidatesByKey.values()];
}
