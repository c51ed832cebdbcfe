export interface LastImport {
  fileName: string;
  importedAt: Date;
  /** The entries that an undo deletes. */
  removableCount: number;
  /** The entries that an undo keeps: edited since, or given a receipt. */
  changedCount: number;
}
