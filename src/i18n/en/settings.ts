export const settings = {
  title: 'Settings',
  records: 'Your records',
  app: 'App',
  appearance: {
    title: 'Appearance',
    system: 'Same as phone',
    light: 'Light',
    dark: 'Dark',
  },
  accountDetails: 'E-mail and password',
  about: {
    title: 'About',
    version: 'Version {{version}}',
    tagline: 'Know what you really made.',
    privacy: 'Your privacy',
    phoneTitle: 'Stays on your phone',
    phoneText:
      "Your entries, receipts, business details and logo. They leave it only in files that you share, or in your phone's own backup.",
    serverTitle: 'Kept on our server',
    serverText:
      'Your e-mail, your password in scrambled form, and whether you have Pro. Feedback that you send reaches us by e-mail.',
    crashTitle: 'Crash reports',
    crashText:
      'If something breaks, we get the kind of error and where in the app it happened. Never your entries.',
    purpose: 'Good to know',
    purposeTitle: 'Simple tracking',
    purposeText:
      'Profit here is money in minus money out. Salejot is not formal accounting, and it does not file taxes.',
    credits:
      'Commissioner typeface (SIL Open Font License). Icons by Font Awesome Free. Currency and calendar data from Unicode CLDR.',
  },
} as const;
