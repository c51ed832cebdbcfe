export const insights = {
  title: 'Insights',
  errorTitle: "Couldn't update your insights",
  empty: {
    title: 'Insights appear after a few entries.',
    message_one:
      'Log 1 more sale or cost in this period to see what stands out.',
    message_other:
      'Log {{count}} more sales or costs in this period to see what stands out.',
  },
  labels: {
    topSource: 'Top source',
    topCost: 'Biggest cost',
    bestDay: 'Best day',
    margin: 'What you keep',
    strongestWeekday: 'Strongest weekday',
    risingCost: 'Cost that rose most',
  },
  profitChange: {
    same: 'You did <strong>just the same</strong> as {{baseline}}.',
    more: 'You made <strong>{{amount}} more profit</strong> than {{baseline}}.',
    less: 'You made <strong>{{amount}} less profit</strong> than {{baseline}}.',
    recovered:
      'You did <strong>{{amount}} better</strong> than {{baseline}}, when you had a loss.',
    worse:
      'You made a loss, and did <strong>{{amount}} worse</strong> than {{baseline}}.',
    smallerLoss:
      'Your loss was <strong>{{amount}} smaller</strong> than {{baseline}}.',
  },
  baselines: {
    today: 'yesterday',
    thisWeek: 'by this time last week',
    thisMonth: 'by this time last month',
    lastMonth: 'in the month before',
    thisYear: 'by this time last year',
    custom_one: 'on the day before',
    custom_other: 'in the {{countText}} days before',
  },
  topSource: {
    part: '<entryTitle/> brought in {{amount}}, {{share}} of your money in.',
    all: '<entryTitle/> brought in {{amount}}, all of your money in.',
  },
  topCost: {
    part: '<entryTitle/> cost you {{amount}}, {{share}} of your money out.',
    all: '<entryTitle/> cost you {{amount}}, all of your money out.',
  },
  bestDay:
    '<strong>{{day}}</strong> was your best day, with {{amount}} in sales.',
  strongestWeekday:
    '<strong>{{day}}s</strong> bring in the most, {{amount}} on average.',
  margin: {
    profit:
      'You kept <strong>{{kept}} of every {{base}}</strong> that came in.',
    loss: 'You made a loss: <strong>{{spent}} went out for every {{base}}</strong> that came in.',
    kept: 'Kept',
    spent: 'Spent',
  },
  risingCost: '<entryTitle/> cost you {{amount}} more than {{baseline}}.',
} as const;
