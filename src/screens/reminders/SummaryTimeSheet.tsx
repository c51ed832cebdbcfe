import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { BottomSheet } from '../../components/overlay/BottomSheet';
import type { SummaryTime } from '../../domain/reminders/reminderSettings';
import { useLocale } from '../../hooks/locale/useLocale';
import { useUpdateReminderSettings } from '../../hooks/reminders/useReminderSettings';
import { OptionGrid } from './OptionGrid';
import { useScheduleFormat } from './useScheduleFormat';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
/** At font scale 1, a narrower window cannot fit seven touch targets. */
const MIN_FULL_GRID_WIDTH = 342;

interface SummaryTimeSheetProps {
  initialTime: SummaryTime;
  onClose(): void;
}

export function SummaryTimeSheet({
  initialTime,
  onClose,
}: SummaryTimeSheetProps): ReactNode {
  const { t } = useTranslation();
  const { weekStartsOn } = useLocale();
  const { width, fontScale } = useWindowDimensions();
  const { weekdays, formatWeekday, formatHour } = useScheduleFormat();
  const update = useUpdateReminderSettings();
  const [weeklyDay, setWeeklyDay] = useState(
    initialTime.weeklyDay ?? weekStartsOn,
  );
  const [hour, setHour] = useState(initialTime.hour);
  const hourOptions = useMemo(
    () => HOURS.map(value => ({ value, label: formatHour(value) })),
    [formatHour],
  );
  const isNarrow = width / fontScale < MIN_FULL_GRID_WIDTH;

  return (
    <BottomSheet
      title={t('reminders.summaryTime.title')}
      onClose={onClose}
      actions={
        <>
          {update.isError && (
            <Banner tone="danger" message={t('shared.saveFailed')} />
          )}
          <Button
            label={t('shared.save')}
            isBusy={update.isPending}
            onPress={() =>
              update.mutate({ weeklyDay, hour }, { onSuccess: onClose })
            }
          />
        </>
      }>
      <AppText color="textSecondary">
        {t('reminders.summaryTime.message')}
      </AppText>
      <OptionGrid
        label={t('reminders.summaryTime.day')}
        columnCount={isNarrow ? 4 : 7}
        options={weekdays.map(value => ({
          value,
          label: formatWeekday(value, 'weekday'),
          accessibilityLabel: formatWeekday(value, 'longWeekday'),
        }))}
        selectedValue={weeklyDay}
        onSelect={setWeeklyDay}
      />
      <OptionGrid
        label={t('reminders.summaryTime.hour')}
        columnCount={isNarrow ? 3 : 4}
        options={hourOptions}
        selectedValue={hour}
        onSelect={setHour}
      />
    </BottomSheet>
  );
}
