import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/list/Row';
import { RowGroup } from '../../components/list/RowGroup';
import type { JournalSummary } from '../../domain/backup/backup';
import { useCountOptions } from '../../hooks/locale/useCountOptions';
import { useLocale } from '../../hooks/locale/useLocale';

interface SummaryGroupProps {
  summary: JournalSummary;
  title?: string;
  /** The first row, which identifies the business. */
  children: ReactNode;
}

export function SummaryGroup({
  summary: { entryCount, receiptCount, dateSpan },
  title,
  children,
}: SummaryGroupProps): ReactNode {
  const { t } = useTranslation();
  const { formatRange } = useLocale();
  const getCountOptions = useCountOptions();
  return (
    <RowGroup title={title}>
      {children}
      <Row
        icon="list-ul"
        title={t('shared.entryCount', getCountOptions(entryCount))}
        subtitle={dateSpan ? formatRange(dateSpan) : undefined}
      />
      <Row
        icon="receipt"
        title={t('backup.receiptCount', getCountOptions(receiptCount))}
      />
    </RowGroup>
  );
}
