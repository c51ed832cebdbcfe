export const crash = {
  title: 'Something went wrong',
  message:
    "Salejot had to stop. Everything you've saved is still on this phone.",
  restart: 'Open Salejot again',
} as const;
