import { expect, type Locator, type Page } from '@playwright/test';
import type { DateRange } from '../../src/domain/localDate';
import type { Phone } from '../support/phone';

type FigureLabel = 'Money in' | 'Money out' | 'Profit' | 'Loss';

interface ExpectedTotals {
  moneyIn?: string;
  moneyOut?: string;
  profit?: string;
  loss?: string;
}

/** Finds the text `amount` in the figure that Home labels `label`. */
export function getFigureAmount(
  page: Page,
  label: FigureLabel,
  amount: string,
) {
  return page
    .getByRole('button', { name: new RegExp(`^${label}, `) })
    .getByText(amount, { exact: true });
}

/** Takes amounts as Home formats them, such as `$69.50`. */
export async function expectHomeTotals(page: Page, totals: ExpectedTotals) {
  const figures = [
    ['Money in', totals.moneyIn],
    ['Money out', totals.moneyOut],
    ['Profit', totals.profit],
    ['Loss', totals.loss],
  ] as const;
  for (const [label, amount] of figures) {
    if (amount !== undefined) {
      await expect(getFigureAmount(page, label, amount)).toBeVisible();
    }
  }
}

export async function expectPeriod(page: Page, periodName: string) {
  await expect(
    page.getByRole('button', { name: `Period: ${periodName}` }),
  ).toBeVisible();
}

export async function openPeriodSheet(page: Page) {
  await page.getByRole('button', { name: /^Period: / }).click();
}

export async function selectPeriod(page: Page, periodName: string) {
  await openPeriodSheet(page);
  await page
    .getByRole('dialog')
    .getByRole('radio', { name: periodName })
    .click();
  await expectPeriod(page, periodName);
}

export async function selectCustomRange(phone: Phone, range: DateRange) {
  const { page } = phone;
  const picker = page.getByRole('button', { name: /^Period: / });
  const previousText = await picker.textContent();
  await picker.click();
  await page.getByRole('radio', { name: 'Custom range' }).click();
  await page.getByRole('button', { name: /^From: / }).click();
  await phone.pickDate(range.start);
  await page.getByRole('button', { name: /^To: / }).click();
  await phone.pickDate(range.end);
  await page.getByRole('button', { name: 'Use these dates' }).click();
  await expect(picker).not.toHaveText(previousText!);
}

export async function scrollToCenter(locator: Locator) {
  await locator.evaluate(element =>
    element.scrollIntoView({ block: 'center' }),
  );
}
