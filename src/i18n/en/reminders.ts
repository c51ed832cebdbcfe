export const reminders = {
  title: 'Reminders',
  weeklySummary: 'Weekly profit summary',
  missedLogNudge: 'Nudge on days you forget',
  nudgeTime: '{{time}}, at most {{maxCount}} times a week',
  loadFailed: "Couldn't load your reminders.",
  denied: 'Reminders stay off until you allow notifications.',
  blocked:
    "Notifications are off for Salejot. Allow them in your phone's settings.",
  openSystemSettings: 'Open phone settings',
  offer: {
    title: 'First entry logged',
    message: 'Want a little help keeping it up?',
    accept: 'Turn on reminders',
    decline: 'Not now',
    accepted: 'Reminders are on. Change them in Settings.',
  },
  summaryTime: {
    title: 'Summary day and time',
    message: 'Each summary shows your profit for the last full week.',
    day: 'Day',
    hour: 'Time',
    value: '{{weekday}}s at {{time}}',
  },
  nudge: {
    title: 'Anything to log today?',
    body: "Add today's sales and costs while you remember them.",
  },
  summary: {
    profit: 'You made {{amount}} profit last week',
    loss: 'You made a loss of {{amount}} last week',
    body: '{{dates}}: {{moneyIn}} in, {{moneyOut}} out.',
    empty: {
      title: 'Nothing logged last week',
      body: 'Add your sales and costs for {{dates}} to see your profit.',
    },
    hidden: {
      title: 'Your weekly summary is ready',
      body: 'Open Salejot to see how {{dates}} went.',
    },
  },
} as const;
