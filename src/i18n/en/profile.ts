export const profile = {
  setup: {
    title: 'Set up your business',
    subtitle: 'This goes on your receipts.',
    noJournal:
      "Your journal is kept on your phone, and this phone doesn't have it yet. Restore it from a backup, or start a new one.",
    finish: 'Finish setup',
    restore: 'Restore from a backup',
    signedInAs: 'Signed in as {{email}}',
  },
  title: 'Business profile',
  issuedReceiptsNote:
    "Receipts that you've already sent keep the details they had.",
  saved: 'Business profile saved',
  name: 'Business name',
  namePlaceholder: 'Your shop or brand',
  nameRequired: 'Enter your business name.',
  contactLine: 'Contact line',
  contactLinePlaceholder: 'Phone, e-mail or website',
  address: 'Address',
  addressPlaceholder: 'Street, town',
  currency: {
    label: 'Currency',
    search: 'Search currencies',
    noMatchTitle: 'No currency matches',
    noMatchMessage: 'Try its three-letter code, such as USD.',
    changeTitle: 'Change to {{code}}?',
    changeMessage:
      'Your amounts are relabelled, not converted: {{oldAmount}} becomes {{newAmount}}.',
    changeConfirm: 'Change currency',
  },
  logo: {
    image: 'Your logo',
    add: 'Add a logo',
    replace: 'Replace logo',
    remove: 'Remove logo',
    addHint: 'Optional. Any photo will do.',
    replaceHint: 'Shown on receipts and statements.',
    pending: 'Getting your photo ready…',
    failed: "Couldn't use that photo. Try another, or continue without it.",
    skipped:
      "Saved, but couldn't use that photo. You can add a logo in Settings.",
  },
} as const;
