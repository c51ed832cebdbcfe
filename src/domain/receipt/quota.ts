export const FREE_MONTHLY_RECEIPT_LIMIT = 3;

/** `issuedCount` is the number of receipts issued on the free plan this month. */
export function countRemainingReceipts(issuedCount: number): number {
  return Math.max(0, FREE_MONTHLY_RECEIPT_LIMIT - issuedCount);
}
