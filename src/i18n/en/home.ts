export const home = {
  greetings: {
    morning: 'Good morning,',
    afternoon: 'Good afternoon,',
    evening: 'Good evening,',
  },
  period: { label: 'Period: {{period}}', sheetTitle: 'Choose a period' },
  profitDefinition: 'Money in minus money out',
  openEntriesHint: 'Shows these entries',
  profitChange: {
    same: 'The same as {{baseline}}',
    more: '{{amount}} more than {{baseline}}',
    less: '{{amount}} less than {{baseline}}',
    recovered: '{{amount}} better than {{baseline}}',
    smallerLoss: '{{amount}} smaller than {{baseline}}',
    worse: '{{amount}} worse than {{baseline}}',
  },
  profitChangeToDate: {
    up: 'So far, {{amount}} better than {{baseline}}',
    down: 'So far, {{amount}} worse than {{baseline}}',
    none: 'So far, the same as {{baseline}}',
  },
  baselines: {
    today: 'yesterday',
    thisWeek: 'this time last week',
    thisMonth: 'this time last month',
    lastMonth: 'the month before',
    thisYear: 'this time last year',
    custom_one: 'the day before',
    custom_other: 'the {{countText}} days before',
  },
  percentChange: {
    up: { badge: '+{{percent}}%', description: 'up {{percent}}%' },
    down: { badge: '−{{percent}}%', description: 'down {{percent}}%' },
  },
  stale: {
    message: "Couldn't update your figures",
    updatedToday: 'last updated {{time}}',
    updatedEarlier: 'last updated {{date}}, {{time}}',
    noAmount: '—',
    unavailable: 'not available right now',
  },
  newMonth: {
    message:
      "Nothing logged in {{month}} yet, so you're seeing the whole year.",
    newYearMessage:
      'Nothing logged in {{month}} yet. Your earlier entries are still here.',
    seeLastMonth: 'See last month',
  },
  emptyJournal: {
    title: 'Log your first sale or cost',
    message: 'It takes a few seconds, and your profit adds itself up.',
  },
  emptyPeriod: {
    title: 'Nothing logged in this period',
    message: 'Add a sale or a cost, or choose another period.',
  },
  addEntry: { in: 'Add a sale', out: 'Add a cost' },
  logAgain: {
    title: 'Log again',
    chipLabel: 'Log again, {{amount}}, {{title}}',
  },
  chart: {
    title: 'In and out',
    legend: { in: 'In {{amount}}', out: 'Out {{amount}}' },
    bucketLabel: '{{dates}}: money in {{moneyIn}}, money out {{moneyOut}}',
    openBucket: 'See entries for {{dates}}',
    magnitudes: {
      unit: '{{value}}',
      thousand: '{{value}}k',
      million: '{{value}}M',
      billion: '{{value}}B',
      trillion: '{{value}}T',
    },
  },
  groups: {
    seeAll: 'See all',
    in: {
      topTitle: 'Top sources',
      seeAllLabel: 'See all sources',
      allTitle: 'Where money came from',
      summary_one: 'from 1 source',
      summary_other: 'from {{countText}} sources',
      emptyTitle: 'No money in for this period',
    },
    out: {
      topTitle: 'Top costs',
      seeAllLabel: 'See all costs',
      allTitle: 'Where money went',
      summary_one: 'on 1 kind of cost',
      summary_other: 'on {{countText}} kinds of cost',
      emptyTitle: 'No money out for this period',
    },
    emptyMessage: 'Choose another period to see more.',
  },
} as const;
