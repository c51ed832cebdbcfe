export function useDeletedEntryPurge(): void {}
