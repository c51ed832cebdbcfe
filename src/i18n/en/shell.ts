export const shell = {
  tabs: {
    Home: 'Home',
    Activity: 'Activity',
    Insights: 'Insights',
    Settings: 'Settings',
  },
  addEntry: 'Add entry',
  journalError: {
    failed: {
      title: "Couldn't open your journal",
      message:
        'Nothing has been changed or deleted. Check that your phone has free space, then try again.',
    },
    newerVersion: {
      title: 'Update Salejot to open your journal',
      message:
        'It was saved by a newer version of the app. Nothing has been changed or deleted.',
    },
  },
} as const;
