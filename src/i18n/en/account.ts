export const account = {
  title: 'Account',
  memberSince: 'Using Salejot since {{month}}',
  signInSection: 'Signing in',
  storageNote:
    'Your account holds only your sign-in and your plan. Your entries and receipts stay on this phone.',
  backUpFirst: 'Back up first',
  fields: {
    email: 'E-mail',
    emailPlaceholder: 'you@example.com',
    password: 'Password',
    newPasswordPlaceholder: '{{minPasswordLength}}+ characters',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
  },
  fieldErrors: {
    emailRequired: 'Enter your e-mail address.',
    emailMalformed: "That doesn't look like an e-mail address.",
    emailTaken: 'That e-mail already has an account.',
    passwordRequired: 'Enter your password.',
    passwordTooShort: 'Use at least {{minPasswordLength}} characters.',
    passwordTooLong: 'Use {{maxPasswordLength}} characters or fewer.',
    passwordWrong: "That password isn't right.",
    credentialsWrong: "That e-mail and password don't match.",
    messageRequired: 'Write a message first.',
    messageTooLong: 'Use {{maxFeedbackLength}} characters or fewer.',
  },
  request: {
    offline: "You're offline. Connect to the internet to continue.",
    slow: 'Still trying. The connection is slow.',
    timeout: 'That took too long. Check your connection and try again.',
    unreachable:
      "You're offline, or Salejot can't be reached. Check your connection and try again.",
    rateLimitedMinutes_one: 'Too many tries. Try again in a minute.',
    rateLimitedMinutes_other: 'Too many tries. Try again in {{count}} minutes.',
    rateLimitedHours: 'Too many tries. Try again in {{count}} hours.',
    failed: 'Something went wrong on our side. Try again in a moment.',
  },
  changeEmail: {
    title: 'Change e-mail',
    message:
      "You sign in with {{email}} now. We'll tell that address about the change.",
    newEmail: 'New e-mail',
    submit: 'Save e-mail',
    done: 'E-mail changed',
  },
  changePassword: {
    title: 'Change password',
    message:
      "You'll stay signed in here. Any other phone will ask for the new password.",
    currentPassword: 'Current password',
    newPassword: 'New password',
    submit: 'Save password',
    done: 'Password changed',
  },
  deletion: {
    title: 'Delete account',
    accountTitle: "This can't be undone",
    accountMessage: "You won't be able to sign in as {{email}} on any phone.",
    journalTitle: 'Your journal is erased',
    journalMessage:
      'Every entry and receipt on this phone goes too. We have no copy.',
    subscriptionTitle: "This doesn't cancel Pro",
    subscriptionMessage: 'If you have it, cancel it in your app store.',
    backupMessage: 'Keep a copy that you can restore later.',
    password: 'Your password',
    submit: 'Delete account and journal',
  },
  feedback: {
    title: 'Send feedback',
    message:
      "Tell us what's missing or what went wrong. Any reply goes to {{email}}.",
    messageLabel: 'Your message',
    messagePlaceholder: 'What would make Salejot better for you?',
    addPicture: 'Add a picture',
    addPictureHint: 'Optional. A screenshot helps.',
    pictureAttached: 'Picture attached',
    removePicture: 'Remove picture',
    pictureFailed:
      "Couldn't use that picture. Try another, or send without it.",
    privacyNote:
      'We get only your message, your picture and your e-mail address. Your journal stays on this phone.',
    submit: 'Send',
    sentTitle: 'Thank you',
    sentMessage: 'Your feedback is on its way to us.',
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message:
      "Your journal stays on this phone. We have no copy. To open it again, you'll need your password and the internet.",
  },
} as const;
