import { useTranslation } from 'react-i18next';
import type { ComparedRanges } from '../../domain/figures/comparison';
import { countDays } from '../../domain/localDate';
import type { Period } from '../../domain/periods';
import { useLocale } from '../../hooks/locale/useLocale';

/** Names what `period` is compared with, such as "this time last month". */
export function useBaselineText(
  period: Period,
  { previousRange }: ComparedRanges,
): string {
  const { t } = useTranslation();
  const { formatCount } = useLocale();
  const count = countDays(previousRange);
  return t(`home.baselines.${period.kind}`, {
    count,
    dayCount: formatCount(count),
  });
}
