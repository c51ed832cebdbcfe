import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Row } from '../../../components/list/Row';
import { RowGroup } from '../../../components/list/RowGroup';
import type { JournalSummary } from '../../../domain/backup/backup';
import { useCountOptions } from '../../../hooks/locale/useCountOptions';

interface ReplacedJournalProps {
  journal: JournalSummary;
  missingEntryCount: number;
}

export function ReplacedJournal({
  journal,
  missingEntryCount,
}: ReplacedJournalProps): ReactNode {
  const { t } = useTranslation();
  const getCountOptions = useCountOptions();
  const counts = [
    t('shared.entryCount', getCountOptions(journal.entryCount)),
    t('backup.receiptCount', getCountOptions(journal.receiptCount)),
  ];
  return (
    <>
      <RowGroup title={t('backup.preview.journal')}>
        <Row
          icon="mobile-screen"
          title={journal.businessName}
          subtitle={counts.join(' · ')}
        />
      </RowGroup>
      {missingEntryCount > 0 && (
        <Banner
          tone="warning"
          message={t(
            'backup.preview.missingEntries',
            getCountOptions(missingEntryCount),
          )}
        />
      )}
    </>
  );
}
