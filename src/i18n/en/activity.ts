export const activity = {
  title: 'Activity',
  newReceipt: 'New receipt',
  search: 'Search titles and notes',
  filters: {
    allTypes: 'All',
    dates: 'Dates',
    remove: 'Remove filter: {{filterName}}',
  },
  summaryFailed: "Couldn't add these up",
  draft: 'Draft',
  receiptButton: {
    none: 'Send receipt for {{title}}',
    draft: 'View draft receipt for {{title}}',
    issued: 'View receipt for {{title}}',
  },
  logAgain: 'Log again',
  gestureHint:
    'Swipe an entry left to log it again. Press and hold to select several.',
  selection: {
    start: 'Select',
    count: '{{countText}} selected',
    cancel: 'Cancel selection',
    selectAll: 'Select all',
    selectAllFailed: "Couldn't select them all. Try again in a moment.",
    delete: 'Delete ({{countText}})',
  },
  empty: {
    title: 'Nothing logged yet',
    message: 'Every sale and cost you log shows up here, newest first.',
    action: 'Log a sale or cost',
  },
  noResults: {
    title: 'No entries match',
    message: 'Try other words or dates, or clear the filters.',
    action: 'Clear filters',
  },
  loadFailed: "Couldn't load your entries",
} as const;
