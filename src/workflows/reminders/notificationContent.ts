import type { DateFormatter } from '../../domain/dateFormat';
import type { FormatMoney } from '../../domain/moneyFormat';
import type {
  Nudge,
  ReminderSchedule,
  Summary,
} from '../../domain/reminders/schedule';
import { calculateProfit } from '../../domain/totals';
import { i18n } from '../../i18n/i18n';
import type { LocalNotification } from '../../services/notifications';

export interface ContentOptions {
  formatMoney: FormatMoney;
  formatShortRange: DateFormatter['formatShortRange'];
  areFiguresHidden: boolean;
}

export function createReminderNotifications(
  { nudges, summaries }: ReminderSchedule,
  options: ContentOptions,
): LocalNotification[] {
  return [
    ...nudges.map(createNudgeNotification),
    ...summaries.map(summary => createSummaryNotification(summary, options)),
  ];
}

function createNudgeNotification({ date, fireAt }: Nudge): LocalNotification {
  return {
    id: `nudge-${date}`,
    title: i18n.t('reminders.nudge.title'),
    body: i18n.t('reminders.nudge.body'),
    fireAt,
    target: { screen: 'addEntry' },
  };
}

function createSummaryNotification(
  summary: Summary,
  options: ContentOptions,
): LocalNotification {
  const { range, fireAt } = summary;
  return {
    id: `summary-${range.start}`,
    ...formatSummary(summary, options),
    fireAt,
    target: { screen: 'insights', range },
  };
}

function formatSummary(
  { range, totals }: Summary,
  { formatMoney, formatShortRange, areFiguresHidden }: ContentOptions,
): Pick<LocalNotification, 'title' | 'body'> {
  const dates = formatShortRange(range);
  if (areFiguresHidden || totals.entryCount === 0) {
    const variant = areFiguresHidden ? 'hidden' : 'empty';
    return {
      title: i18n.t(`reminders.summary.${variant}.title`),
      body: i18n.t(`reminders.summary.${variant}.body`, { dates }),
    };
  }
  const profit = calculateProfit(totals);
  return {
    title:
      profit < 0
        ? i18n.t('reminders.summary.loss', { amount: formatMoney(-profit) })
        : i18n.t('reminders.summary.profit', { amount: formatMoney(profit) }),
    body: i18n.t('reminders.summary.body', {
      dates,
      moneyIn: formatMoney(totals.inMinor),
      moneyOut: formatMoney(totals.outMinor),
    }),
  };
}
