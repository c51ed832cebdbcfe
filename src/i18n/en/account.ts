export const account = { signOut: 'Sign out' } as const;
