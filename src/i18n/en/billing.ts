export const billing = {
  proName: 'Salejot Pro',
  proTag: 'Pro',
  goPro: 'Go Pro',
  benefits: {
    receipts: 'Unlimited receipts',
    noAppMark: 'Only your brand, with no app mark',
    statements: 'Branded statements for any dates',
  },
  paywall: {
    upgrade: {
      title: 'Look as good as\nthe work you do',
      message: 'Send receipts and statements that carry only your name.',
    },
    receiptQuota: {
      title: 'A receipt for\nevery customer',
      message:
        "You've used your {{limit}} free receipts for {{month}}. Your sale is logged and your draft is saved.",
    },
    statement: {
      title: 'Your figures,\nready to share',
      message:
        'Statements are part of Pro: a PDF with your logo, your totals and every entry.',
    },
    saving: 'Save {{percent}}%',
    subscribe: 'Subscribe',
    renewal: 'Renews until you cancel.',
    restore: 'Restore',
    notNow: 'Not now',
  },
  products: {
    yearly: {
      name: 'Yearly',
      detail: '{{pricePerMonth}} a month, billed yearly',
      subscribe: 'Subscribe for {{price}} a year',
    },
    monthly: {
      name: 'Monthly',
      detail: 'Billed every month',
      subscribe: 'Subscribe for {{price}} a month',
    },
  },
  notices: {
    offline: {
      title: "You're offline",
      message: 'Connect to the internet to see prices and subscribe.',
    },
    failed: {
      title: "Couldn't load the prices",
      message: "The store didn't answer. Try again in a moment.",
    },
    unavailable: {
      title: "Subscriptions aren't available yet",
      message: 'Everything on the free plan keeps working in the meantime.',
    },
  },
  outcomes: {
    activated: 'Salejot Pro is active.',
    cancelled: "Purchase cancelled. You haven't been charged.",
    nothingToRestore: "No subscription found for this phone's store account.",
    offline: "You're offline. Connect to the internet, then try again.",
    purchaseFailed: "The purchase didn't go through. Try again in a moment.",
    restoreFailed: "Couldn't reach the store. Try again in a moment.",
    saveFailed:
      "You're subscribed, but this phone couldn't save it. Free up some space, then tap Restore.",
    timedOut:
      "The store hasn't answered yet. If it confirms your subscription, Pro turns on by itself.",
  },
  success: {
    title: "You're on Salejot Pro",
    upgrade: {
      message: 'Your receipts are now unlimited, and the app mark is gone.',
      action: 'Continue',
    },
    receiptQuota: {
      message: 'Your receipt is ready to share, with no app mark.',
      action: 'Back to your receipt',
    },
    statement: {
      message: 'Choose your dates, and your statement is ready to share.',
      action: 'Continue to your statement',
    },
  },
  plan: {
    free: 'Free plan',
    unknown: 'Your plan',
    receiptsLeft: '{{remainingCount}} of {{limit}} receipts left this month',
    activeUntil: 'Active until {{date}}',
    openHint: 'Opens your subscription',
  },
  subscription: {
    title: 'Subscription',
    loadFailed: "Couldn't load your plan",
    included: 'Included in your plan',
    proAdds: 'Pro adds',
    restore: 'Restore purchase',
    expired:
      'Pro ran until {{date}}. If it has renewed, go online and restore your purchase.',
    freeNote:
      'Entries, history and insights are unlimited on every plan. Already subscribed on another phone? Restore your purchase.',
    proNote:
      "Pro renews until you cancel it in your phone's app store. If it ends, you keep every entry and receipt.",
  },
} as const;
