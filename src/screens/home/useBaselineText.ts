import { useTranslation } from 'react-i18next';
import type { Comparison } from '../../domain/figures/comparison';
import { countDays } from '../../domain/localDate';
import { useCountOptions } from '../../hooks/locale/useCountOptions';

/** Describes `previousRange` with the strings of `area`: "this time last month". */
export function useBaselineText(
  area: 'home' | 'insights',
  { periodKind, previousRange }: Comparison,
): string {
  const { t } = useTranslation();
  const getCountOptions = useCountOptions();
  return t(
    `${area}.baselines.${periodKind}`,
    getCountOptions(countDays(previousRange)),
  );
}
