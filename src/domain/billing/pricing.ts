import { getCurrency, getSmallestUnitMinor } from '../currencies';

const MONTHS_PER_YEAR = 12;

/** Returns a twelfth, rounded to the smallest unit of the currency. */
export function calculatePricePerMonth(
  yearlyPriceMinor: number,
  currencyCode: string,
): number {
  const { fractionDigitCount } = getCurrency(currencyCode);
  const smallestUnitMinor = getSmallestUnitMinor(fractionDigitCount);
  const unitCount = yearlyPriceMinor / (MONTHS_PER_YEAR * smallestUnitMinor);
  return Math.round(unitCount) * smallestUnitMinor;
}

/** Rounds down, so that the saving is never overstated. 0 means no saving. */
export function calculateSavingPercent(
  monthlyPriceMinor: number,
  yearlyPriceMinor: number,
): number {
  const twelveMonthsMinor = MONTHS_PER_YEAR * monthlyPriceMinor;
  const savingMinor = twelveMonthsMinor - yearlyPriceMinor;
  return savingMinor > 0
    ? Math.floor((100 * savingMinor) / twelveMonthsMinor)
    : 0;
}
