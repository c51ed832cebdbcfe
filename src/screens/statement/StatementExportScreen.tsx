import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { FieldMessage } from '../../components/form/FieldMessage';
import { PresetRangeFields } from '../../components/form/PresetRangeFields';
import { BackHeader } from '../../components/layout/BackHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { getMonthRange, getRangeKey } from '../../domain/localDate';
import {
  findStatementRefusal,
  MAX_STATEMENT_DAY_COUNT,
  MAX_STATEMENT_ENTRY_COUNT,
} from '../../domain/statement/statement';
import { useEntitlement, useIsPro } from '../../hooks/billing/useEntitlement';
import { useRangeTotals } from '../../hooks/entries/useRangeTotals';
import { useCalendar } from '../../hooks/locale/useCalendar';
import { useLocale } from '../../hooks/locale/useLocale';
import type { StackScreenProps } from '../../navigation/routes';
import { ExportActions } from './ExportActions';
import { StatementSummary } from './StatementSummary';

export function StatementExportScreen({
  navigation,
  route: { params },
}: StackScreenProps<'StatementExport'>): ReactNode {
  const { t } = useTranslation();
  const { today } = useCalendar();
  const { formatCount } = useLocale();
  const [range, setRange] = useState(params?.range ?? getMonthRange(today));
  const totalsQuery = useRangeTotals(range);
  const entryCount = totalsQuery.data?.entryCount ?? 0;
  const refusal = findStatementRefusal(range, entryCount);
  const { isPending: isPlanLoading } = useEntitlement();
  const isPro = useIsPro();

  // Pro can expire while this screen is open.
  useFocusEffect(
    useCallback(() => {
      if (!isPlanLoading && !isPro) {
        navigation.replace('Paywall', { reason: 'statement', range });
      }
    }, [isPlanLoading, isPro, navigation, range]),
  );

  return (
    <ScrollScreen
      header={<BackHeader title={t('statement.title')} />}
      actions={
        // The key cancels an export, and clears its error, if the dates change.
        <ExportActions
          key={getRangeKey(range)}
          range={range}
          entryCount={entryCount}
          isDisabled={refusal !== null || totalsQuery.isError}
        />
      }>
      <AppText color="textSecondary">{t('statement.intro')}</AppText>
      <PresetRangeFields range={range} onChange={setRange} />
      {(refusal === 'rangeTooLong' || refusal === 'tooManyEntries') && (
        <FieldMessage
          message={t(`statement.${refusal}`, {
            maxDayCount: MAX_STATEMENT_DAY_COUNT,
            maxCountText: formatCount(MAX_STATEMENT_ENTRY_COUNT),
          })}
        />
      )}
      {refusal === null && <StatementSummary range={range} />}
    </ScrollScreen>
  );
}
