import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DividedList } from '../../components/list/DividedList';
import { SwitchRow } from '../../components/list/SwitchRow';
import type {
  ReminderSwitches,
  SummaryTime,
} from '../../domain/reminders/reminderSettings';
import {
  MAX_NUDGES_PER_WEEK,
  NUDGE_HOUR,
} from '../../domain/reminders/schedule';
import { useScheduleFormat } from './useScheduleFormat';

interface ReminderSwitchRowsProps {
  switches: ReminderSwitches;
  summaryTime: SummaryTime;
  onChange(changes: Partial<ReminderSwitches>): unknown;
  /** A row below the switch of the weekly summary. */
  children?: ReactNode;
}

export function ReminderSwitchRows({
  switches,
  summaryTime,
  onChange,
  children,
}: ReminderSwitchRowsProps): ReactNode {
  const { t } = useTranslation();
  const { formatHour, formatSummaryTime } = useScheduleFormat();
  return (
    <DividedList>
      <SwitchRow
        icon="chart-simple"
        title={t('reminders.weeklySummary')}
        subtitle={formatSummaryTime(summaryTime)}
        isOn={switches.weeklySummary}
        onChange={weeklySummary => onChange({ weeklySummary })}
      />
      {children}
      <SwitchRow
        icon="pen"
        title={t('reminders.missedLogNudge')}
        subtitle={t('reminders.nudgeTime', {
          time: formatHour(NUDGE_HOUR),
          maxCount: MAX_NUDGES_PER_WEEK,
        })}
        isOn={switches.missedLogNudge}
        onChange={missedLogNudge => onChange({ missedLogNudge })}
      />
    </DividedList>
  );
}
