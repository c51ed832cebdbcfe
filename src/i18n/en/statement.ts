export const statement = {
  title: 'Export a statement',
  intro:
    'A PDF with your logo, your totals and every entry, ready for a bank, a partner or an accountant.',
  rangeTooLong:
    'A statement covers up to {{maxDayCount}} days. Choose a shorter range.',
  tooManyEntries:
    'A statement lists up to {{maxCountText}} entries. Choose a shorter range, or export a spreadsheet from Settings.',
  emptyRange: 'Nothing is logged on these dates, so every total will be zero.',
  loadFailed: "Couldn't load your totals",
  share: 'Share statement',
  preparing: 'Preparing your statement',
  rendering: 'Creating the PDF',
  failed: "Couldn't share the statement.",
  document: {
    title: 'Statement',
    reference: 'Statement, {{range}}',
    entryCount_one: '{{countText}} entry, in {{currency}}',
    entryCount_other: '{{countText}} entries, in {{currency}}',
    topGroups: { in: 'Top sources', out: 'Top costs' },
    columns: { date: 'Date', title: 'Title', receipt: 'Receipt' },
    noEntries: 'No money in or money out was logged on these dates.',
    disclaimer:
      "Prepared on {{date}} from the owner's own records. Not formal accounts or a tax return.",
  },
} as const;
