import type { Page } from '@playwright/test';

/** Picks a PNG screenshot of `page` as the feedback's picture. */
export async function attachScreenshot(page: Page) {
  const buffer = await page.screenshot();
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Add a picture' }).click(),
  ]);
  await fileChooser.setFiles({
    name: 'screenshot.png',
    mimeType: 'image/png',
    buffer,
  });
  await page.getByText('Picture attached').waitFor();
}
