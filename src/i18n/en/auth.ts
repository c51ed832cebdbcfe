export const auth = {
  createAccount: 'Create account',
  signIn: 'Sign in',
  sessionNotSaved:
    "This phone couldn't save your sign-in, so you'll be asked for it next time.",
  welcome: {
    title: 'Know what you really made',
    message:
      'Log sales and costs in seconds, see your profit and send receipts. Works offline.',
    sampleTitles: { in: 'Market stall', out: 'Stock' },
    sampleProfit: "Today's profit",
  },
  notices: {
    unauthorized:
      'Your sign-in is no longer valid. Sign in again: your journal is still on this phone.',
    password_changed:
      'Your password was changed. Sign in with the new one: your journal is still on this phone.',
    password_reset:
      'Your password was reset. Sign in with the new one: your journal is still on this phone.',
    account_deleted: "Your account was deleted, so you've been signed out.",
    journal_deleted: 'Your account and your journal have been deleted.',
    journal_deletion_failed:
      "Your account is deleted, but its journal couldn't be erased from this phone. Uninstalling Salejot erases every journal on it.",
    keystore_read_failed:
      "Couldn't read your saved sign-in. Your journal is safe. Retry, or sign in again.",
    keystore_removal_failed:
      "Couldn't remove your saved sign-in, so Salejot may open without asking for it.",
  },
  createAccountForm: {
    title: 'Start your journal',
    message: "It's free, and your figures stay on your phone.",
    signInPrompt: 'Have an account?',
  },
  signInForm: {
    title: 'Welcome back',
    message: 'Sign in to open your journal.',
    forgotPassword: 'Forgot your password?',
    createAccountPrompt: 'New here?',
  },
  resetForm: {
    title: 'Reset your password',
    message:
      "Enter your e-mail and we'll send you a link to choose a new password.",
    submit: 'Send reset link',
    sentTitle: 'Check your e-mail',
    sentMessage:
      'If {{email}} has an account, a link is on its way. It works for one hour. Check your spam folder too.',
    backToSignIn: 'Back to sign in',
    tryAgain: "Didn't get it? Try again",
  },
} as const;
