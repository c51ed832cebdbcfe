import {
  inferDecimalSeparator,
  parseAmountCell,
  splitAmountCell,
} from './amountCell';
import type { CsvRecord } from './records';
import { limitCellLength } from './sheetRow';

type ColumnIndexes = Record<'moneyIn' | 'moneyOut' | 'balance', number>;

/**
 * Tests whether the balance mostly increases with `moneyOut` and decreases
 * with `moneyIn`. `records` can be in either chronological order.
 */
export function isBalanceReversed(
  records: readonly CsvRecord[],
  { moneyIn, moneyOut, balance }: ColumnIndexes,
): boolean {
  const rows = records.map(({ cells }) => ({
    netMinor:
      parseSignedAmount(cells[moneyIn]) -
      Math.abs(parseSignedAmount(cells[moneyOut])),
    balanceMinor: parseSignedAmount(cells[balance]),
  }));

  function countConsistentRows(sign: 1 | -1): number {
    return rows.filter(({ netMinor, balanceMinor }, index) =>
      [rows[index - 1], rows[index + 1]].some(
        adjacentRow =>
          adjacentRow?.balanceMinor === balanceMinor - sign * netMinor,
      ),
    ).length;
  }

  return countConsistentRows(-1) > countConsistentRows(1);
}

/** Returns minor units, or 0 if `cell` is not an amount. */
function parseSignedAmount(cell = ''): number {
  const amount = splitAmountCell(limitCellLength(cell));
  const result = parseAmountCell(amount, {
    decimalSeparator: inferDecimalSeparator(amount, 0) ?? '.',
    fractionDigitCount: 2,
  });
  const magnitude = 'error' in result ? 0 : result.amountMinor;
  return amount.isNegative ? -magnitude : magnitude;
}
