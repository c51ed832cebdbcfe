import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/list/Row';
import { RowGroup } from '../../components/list/RowGroup';
import type { JournalSummary } from '../../domain/backup/backup';
import { useLocale } from '../../hooks/locale/useLocale';

interface SummaryGroupProps {
  summary: JournalSummary;
  title?: string;
  /** The first row, which stands for the business. */
  children: ReactNode;
}

export function SummaryGroup({
  summary: { entryCount, receiptCount, dateSpan },
  title,
  children,
}: SummaryGroupProps): ReactNode {
  const { t } = useTranslation();
  const { formatCount, formatRange } = useLocale();
  return (
    <RowGroup title={title}>
      {children}
      <Row
        icon="list-ul"
        title={t('backup.contents.entries')}
        subtitle={dateSpan ? formatRange(dateSpan) : undefined}
        value={formatCount(entryCount)}
      />
      <Row
        icon="receipt"
        title={t('backup.contents.receipts')}
        value={formatCount(receiptCount)}
      />
    </RowGroup>
  );
}
