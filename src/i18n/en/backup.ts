export const backup = { title: 'Back up and restore' } as const;
