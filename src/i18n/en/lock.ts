export const lock = { title: 'Security' } as const;
