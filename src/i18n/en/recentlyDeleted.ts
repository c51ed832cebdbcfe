export const recentlyDeleted = {
  title: 'Recently deleted',
  explanation:
    "These entries don't count in your figures. After {{dayCount}} days they're deleted for good.",
  daysLeft_zero: 'Last day',
  daysLeft_one: '1 day left',
  daysLeft_other: '{{count}} days left',
  restore: 'Restore',
  restoreEntry: 'Restore {{title}}',
  restoreDeletion: 'Restore all {{countText}} deleted together',
  restoreAll: 'Restore all',
  restored_one: '1 entry restored',
  restored_other: '{{countText}} entries restored',
  restoreFailed: "Couldn't restore. Nothing has been changed. Try again.",
  confirmRestoreAll: {
    title: 'Restore everything here?',
    message: 'These entries go back to Activity and count in your figures.',
  },
  purge: 'Delete for good',
  purgeAll: 'Delete all',
  purged_one: '1 entry deleted for good',
  purged_other: '{{countText}} entries deleted for good',
  confirmPurge: {
    entryTitle: 'Delete this entry for good?',
    allTitle: 'Delete everything here for good?',
    message: "Linked receipts are deleted too. You can't undo this.",
  },
  empty: {
    title: 'Nothing deleted',
    message:
      'Entries you delete stay here for {{dayCount}} days, in case you want them back.',
  },
  loadFailed: "Couldn't load your deleted entries",
} as const;
