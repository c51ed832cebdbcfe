export const lock = {
  title: 'Security',
  on: 'App lock on',
  off: 'App lock off',
  prompt: "Confirm it's you",
  disabledAtSignIn:
    'App lock is now off, because this phone has no screen lock.',
  setting: {
    heading: 'Keep your figures private',
    message: 'For when you share your phone or leave it on the counter.',
    title: 'App lock',
    subtitle: 'Fingerprint, face or passcode',
    unavailable:
      "To use app lock, first set up a fingerprint, face or passcode in your phone's settings.",
    unverified:
      "Your phone didn't confirm it's you, so app lock is still off. Try again.",
    saveFailed: "Couldn't change app lock. Try again in a moment.",
  },
  details: {
    title: 'How it works',
    timing: {
      title: 'Locks by itself',
      text: 'When Salejot starts, and after a minute away from it.',
    },
    privacy: {
      title: 'Hides your figures',
      text: 'Reminders and the app switcher show no amounts.',
    },
    recovery: {
      title: 'Your password still works',
      text: "If you can't unlock, sign in again. Your journal stays on this phone.",
    },
  },
  locked: {
    title: 'Your journal is locked',
    message: 'Use your fingerprint, face or passcode.',
    unlock: 'Unlock',
    unverified: "Your phone didn't confirm it's you. Try again.",
    unavailable:
      'This phone has no screen lock now. Set one up again, or sign in with your password.',
  },
  recovery: {
    label: 'Sign in with your password',
    title: 'Sign in again?',
    message:
      "You'll need your Salejot password and the internet. Your journal stays on this phone, and you can then turn off app lock in Settings.",
    confirm: 'Sign out and continue',
  },
} as const;
