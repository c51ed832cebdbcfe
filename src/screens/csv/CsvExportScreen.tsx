import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { PresetRangeFields } from '../../components/form/PresetRangeFields';
import { BackHeader } from '../../components/layout/BackHeader';
import { MessageScreen } from '../../components/layout/MessageScreen';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { LoadError } from '../../components/LoadError';
import { ProgressCard } from '../../components/ProgressCard';
import { Shimmer } from '../../components/Shimmer';
import { TotalsCard } from '../../components/TotalsCard';
import {
  type DateRange,
  isRangeOrdered,
  isSameRange,
} from '../../domain/localDate';
import { useCsvExport } from '../../hooks/csv/useCsvExport';
import { useJournalDateSpan } from '../../hooks/entries/useJournalDateSpan';
import { useRangeTotals } from '../../hooks/entries/useRangeTotals';
import type { StackScreenProps } from '../../navigation/routes';
import { radius } from '../../styles/metrics';

const RANGE_FIELDS_HEIGHT = 130;

export function CsvExportScreen({
  navigation,
}: StackScreenProps<'CsvExport'>): ReactNode {
  const { t } = useTranslation();
  const { data: dateSpan, isError, refetch } = useJournalDateSpan();
  const header = <BackHeader title={t('csv.export.title')} />;

  if (dateSpan) {
    return <ExportForm header={header} dateSpan={dateSpan} />;
  }
  if (dateSpan === null) {
    return (
      <MessageScreen
        header={header}
        icon="file-export"
        title={t('csv.export.emptyTitle')}
        message={t('csv.export.emptyMessage')}>
        <Button
          icon="plus"
          label={t('csv.export.addEntry')}
          onPress={() => navigation.navigate('AddEntry')}
        />
      </MessageScreen>
    );
  }
  return (
    <ScrollScreen header={header}>
      <AppText color="textSecondary">{t('csv.export.intro')}</AppText>
      {isError ? (
        <LoadError title={t('csv.export.loadFailed')} onRetry={refetch} />
      ) : (
        <>
          <Shimmer height={RANGE_FIELDS_HEIGHT} borderRadius={radius.card} />
          <TotalsCard totals={undefined} />
        </>
      )}
    </ScrollScreen>
  );
}

interface ExportFormProps {
  header: ReactNode;
  /** From the journal's oldest entry to its newest. */
  dateSpan: DateRange;
}

function ExportForm({ header, dateSpan }: ExportFormProps): ReactNode {
  const { t } = useTranslation();
  const [range, setRange] = useState(dateSpan);
  const { data: totals, isError, refetch } = useRangeTotals(range);
  const { isExporting, hasFailed, percent, exportRange } = useCsvExport();
  // The share sheet would otherwise open over another screen.
  usePreventRemove(isExporting && percent < 100, () => {});

  const actions = isExporting ? (
    <ProgressCard label={t('csv.export.progress')} percent={percent} />
  ) : (
    <>
      {hasFailed && <Banner tone="danger" message={t('csv.export.failed')} />}
      <Button
        icon="file-csv"
        label={t('csv.export.share')}
        isDisabled={!totals?.entryCount}
        onPress={() => exportRange(range)}
      />
    </>
  );

  return (
    <ScrollScreen header={header} actions={actions}>
      <AppText color="textSecondary">{t('csv.export.intro')}</AppText>
      <PresetRangeFields range={range} onChange={setRange}>
        <Chip
          label={t('csv.export.allDates')}
          isSelected={isSameRange(range, dateSpan)}
          onPress={() => setRange(dateSpan)}
        />
      </PresetRangeFields>
      {totals?.entryCount === 0 && isRangeOrdered(range) && (
        <Banner tone="info" message={t('csv.export.emptyRange')} />
      )}
      {isError ? (
        <LoadError title={t('csv.export.loadFailed')} onRetry={refetch} />
      ) : (
        <TotalsCard totals={totals} />
      )}
    </ScrollScreen>
  );
}
