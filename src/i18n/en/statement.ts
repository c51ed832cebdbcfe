export const statement = { title: 'Export a statement' } as const;
