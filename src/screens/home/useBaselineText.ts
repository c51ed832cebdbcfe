import { useTranslation } from 'react-i18next';
import type { Comparison } from '../../domain/figures/comparison';
import { countDays } from '../../domain/localDate';
import { useLocale } from '../../hooks/locale/useLocale';

/** Names the previous range in the words of `area`: "this time last month". */
export function useBaselineText(
  area: 'home' | 'insights',
  { periodKind, previousRange }: Comparison,
): string {
  const { t } = useTranslation();
  const { formatCount } = useLocale();
  const count = countDays(previousRange);
  return t(`${area}.baselines.${periodKind}`, {
    count,
    dayCount: formatCount(count),
  });
}
