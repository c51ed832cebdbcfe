import type { ReactNode } from 'react';
import { Trans } from 'react-i18next';
import type { SalesPatternInsight } from '../../domain/insights/insights';
import { isSameYear } from '../../domain/localDate';
import { useCalendar } from '../../hooks/locale/useCalendar';
import { useLocale } from '../../hooks/locale/useLocale';
import { useMoney } from '../../hooks/locale/useMoney';
import { InsightCard } from './InsightCard';
import { SalesColumns } from './SalesColumns';
import { createSentenceElements } from './sentenceElements';

export function BestDayCard({
  kind,
  filter,
  peak,
  series,
}: SalesPatternInsight): ReactNode {
  const { today } = useCalendar();
  const { formatDate } = useLocale();
  const { formatMoney } = useMoney();
  const day = formatDate(
    peak.date,
    isSameYear(peak.date, today) ? 'longWeekdayMonthDay' : 'monthDayYear',
  );
  return (
    <InsightCard
      kind={kind}
      filter={filter}
      sentence={
        <Trans
          i18nKey="insights.bestDay"
          values={{ day, amount: formatMoney(peak.inMinor) }}
          components={createSentenceElements()}
        />
      }>
      <SalesColumns peak={peak} series={series} />
    </InsightCard>
  );
}

export function StrongestWeekdayCard({
  kind,
  filter,
  peak,
  series,
}: SalesPatternInsight): ReactNode {
  const { formatDate } = useLocale();
  const { formatMoney } = useMoney();
  return (
    <InsightCard
      kind={kind}
      filter={filter}
      sentence={
        <Trans
          i18nKey="insights.strongestWeekday"
          values={{
            day: formatDate(peak.date, 'longWeekday'),
            amount: formatMoney(peak.inMinor),
          }}
          components={createSentenceElements()}
        />
      }>
      <SalesColumns
        peak={peak}
        series={series}
        formatLabel={date => formatDate(date, 'weekday')}
      />
    </InsightCard>
  );
}
