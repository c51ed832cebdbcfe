export const recentlyDeleted = { title: 'Recently deleted' } as const;
