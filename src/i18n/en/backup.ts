export const backup = {
  title: 'Back up and restore',
  backUpNow: 'Back up now',
  receiptCount_one: '1 receipt',
  receiptCount_other: '{{countText}} receipts',
  instant: '{{date}} at {{time}}',
  age: { never: 'Not yet', days: '{{dayCount}} days ago' },
  status: {
    label: 'Last backup',
    never: 'Your journal is only on this phone.',
    loadFailed: "Couldn't load your backup details",
  },
  contents: {
    title: 'One file holds everything',
    details: 'Business details, logo and reminders',
    footnote:
      'Keep it off this phone, such as in a cloud drive or an e-mail to yourself. Anyone who has the file can read it.',
  },
  sharing: {
    busy: 'Making your backup',
    done: "Backup made. It protects you once you've saved it off this phone.",
    failed:
      "Couldn't make the backup. Check that your phone has free space, then try again.",
  },
  reminder: {
    title: 'Time for a backup',
    message: 'A month or more of your entries are only on this phone.',
    dismiss: 'Remind me next month',
  },
  restore: {
    title: 'Restore a backup',
    subtitle: 'Replace this journal with a backup file',
  },
  pick: {
    title: 'Bring your journal back',
    message: 'Choose a backup file that you made on this phone or another.',
    tips: {
      location: {
        title: 'Look where you saved it',
        subtitle: "If it's in a chat or an e-mail, download it first.",
      },
      fileName: {
        title: 'Choose the newest file',
        subtitle: 'Its name is “salejot-backup” and a date.',
      },
      preview: {
        title: "See what's in it first",
        subtitle: 'Nothing changes until you confirm.',
      },
    },
  },
  checking: {
    title: 'Checking your file',
    message: 'A big journal can take a moment.',
  },
  refusals: {
    empty: {
      title: 'This file is empty',
      message: 'Download it again, or choose another backup.',
    },
    tooLarge: {
      title: 'This file is too large',
      message:
        'A backup can be up to {{maxMegabytes}} MB. Look for a file whose name starts with “salejot-backup”.',
    },
    notBackup: {
      title: "This isn't a Salejot backup",
      message:
        'Look for a file whose name starts with “salejot-backup”. To bring in a spreadsheet, use Spreadsheet (CSV) in Settings.',
    },
    damaged: {
      title: 'This backup is incomplete or damaged',
      message:
        'It may not have finished downloading. Download it again, or choose another backup.',
    },
    newerVersion: {
      title: 'This backup is from a newer Salejot',
      message: 'Update the app on this phone, then choose the file again.',
    },
    unreadable: {
      title: "Couldn't open this file",
      message:
        "Check that it's downloaded and that your phone has free space, then try again.",
    },
    unchanged: 'Nothing on this phone has changed.',
  },
  preview: {
    backup: 'In this backup',
    exportedAt: 'Made {{instant}}',
    journal: 'What it replaces',
    missingEntries_one:
      "1 entry on this phone is new or changed, and isn't in this backup.",
    missingEntries_other:
      "{{countText}} entries on this phone are new or changed, and aren't in this backup.",
    submit: 'Restore this backup',
    busy: 'Restoring your journal',
    failed:
      "Couldn't restore, and nothing has changed. Check that your phone has free space, then try again.",
  },
  receiptNumber: {
    label: 'Next receipt number',
    hint: "Sent receipts after this backup? Raise it so that no number is used twice. It can't be lowered later.",
    errors: {
      malformed: 'Enter a whole number, such as {{minReceiptNumber}}.',
      tooLow: 'Lower numbers are taken. Use {{minReceiptNumber}} or higher.',
      tooHigh: 'Use {{maxReceiptNumber}} or lower.',
    },
  },
  confirmation: {
    title: 'Replace your journal?',
    message:
      'The backup takes the place of your entries, receipts and business details.',
    canUndo: 'You can undo this.',
    replacesSnapshot:
      'You can undo this restore, but no longer the one before.',
    confirm: 'Replace journal',
  },
  done: {
    title: 'Your journal is restored',
    message: 'Your next receipt will be {{receiptNumber}}.',
    openHome: 'Go to Home',
  },
  undo: {
    action: 'Undo restore',
    restoredAt: 'Restored {{instant}}',
    title: 'Undo the restore?',
    message:
      'Your journal goes back to how it was before the restore, and any changes since are lost.',
    changed_one:
      "That includes 1 entry you've logged or edited. Back up first to keep a copy.",
    changed_other:
      "That includes {{countText}} entries you've logged or edited. Back up first to keep a copy.",
    confirm: 'Yes, undo it',
    busy: 'Undoing the restore',
    done: 'Restore undone',
    failed: "Couldn't undo, and nothing has changed. Try again.",
  },
} as const;
