/** Returns `R-0012` for 12. Numbers above 9999 take more digits. */
export function formatReceiptNumber(receiptNumber: number): string {
  return `R-${String(receiptNumber).padStart(4, '0')}`;
}
