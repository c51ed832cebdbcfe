import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useCountOptions } from '../../hooks/locale/useCountOptions';
import { useMoney } from '../../hooks/locale/useMoney';
import type { ImportReview } from '../../workflows/csv/reviewImport';

/** What the owner must see before importing, without having to scroll. */
export function ReviewNotices({ review }: { review: ImportReview }): ReactNode {
  const { t } = useTranslation();
  const getCountOptions = useCountOptions();
  const { code, symbol } = useMoney().currency;
  const { rowErrors, knownIdCount } = review;
  const otherLabels = review.currencyLabels.filter(
    label => ![code, symbol.toUpperCase()].includes(label.toUpperCase()),
  );
  return (
    <>
      {rowErrors.length > 0 && (
        <Banner
          tone="warning"
          message={t(
            'csv.review.rowErrorNotice',
            getCountOptions(rowErrors.length),
          )}
        />
      )}
      {otherLabels.length > 0 && (
        <Banner
          tone="warning"
          message={t('csv.review.otherCurrency', {
            labels: otherLabels.join(', '),
            code,
          })}
        />
      )}
      {knownIdCount > 0 && (
        <Banner
          tone="success"
          message={t('csv.review.knownIds', getCountOptions(knownIdCount))}
        />
      )}
    </>
  );
}
