import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../components/list/LinkRow';
import { Row } from '../../components/list/Row';
import { RowGroup } from '../../components/list/RowGroup';
import { LoadError } from '../../components/LoadError';
import { Spinner } from '../../components/Spinner';
import { toLocalDate } from '../../domain/localDate';
import { useLastImport } from '../../hooks/csv/useLastImport';
import { useCountOptions } from '../../hooks/locale/useCountOptions';
import { useRelativeDateFormat } from '../../hooks/locale/useRelativeDateFormat';
import { useConfirmedImportUndo } from './useConfirmedImportUndo';

export function LastImportGroup(): ReactNode {
  const { t } = useTranslation();
  const getCountOptions = useCountOptions();
  const formatRelativeDate = useRelativeDateFormat('monthDay');
  const { data: lastImport, isError, refetch } = useLastImport();
  const { isUndoing, undoImport } = useConfirmedImportUndo();

  if (isError) {
    return <LoadError title={t('csv.undo.loadFailed')} onRetry={refetch} />;
  }
  if (!lastImport) {
    return null;
  }
  const entryCount = lastImport.removableCount + lastImport.changedCount;
  const summary = [
    t('shared.entryCount', getCountOptions(entryCount)),
    formatRelativeDate(toLocalDate(lastImport.importedAt)),
  ].join(' · ');

  return (
    <RowGroup
      title={t('csv.undo.lastImport')}
      footnote={t('csv.undo.footnote')}>
      <Row icon="file-csv" title={lastImport.fileName} subtitle={summary} />
      <LinkRow
        isDestructive
        icon="rotate-left"
        title={t('csv.undo.action')}
        onPress={() => undoImport(lastImport)}>
        {isUndoing && <Spinner />}
      </LinkRow>
    </RowGroup>
  );
}
