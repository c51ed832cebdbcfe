import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import type { NewMonthNotice } from '../../domain/figures/displayedPeriod';
import { usePeriodSelection } from '../../hooks/figures/usePeriodSelection';
import { useCalendar } from '../../hooks/locale/useCalendar';
import { useLocale } from '../../hooks/locale/useLocale';

export function NewMonthBanner({ offersLastMonth }: NewMonthNotice): ReactNode {
  const { t } = useTranslation();
  const { today } = useCalendar();
  const { formatDate } = useLocale();
  const { selectPeriod } = usePeriodSelection();
  const messageKey = offersLastMonth ? 'newYearMessage' : 'message';
  const lastMonthAction = {
    label: t('home.newMonth.seeLastMonth'),
    onPress: () => selectPeriod({ kind: 'lastMonth' }),
  };
  return (
    <Banner
      tone="info"
      icon="calendar-day"
      message={t(`home.newMonth.${messageKey}`, {
        month: formatDate(today, 'longMonth'),
      })}
      action={offersLastMonth ? lastMonthAction : undefined}
    />
  );
}
