import type { Page } from '@playwright/test';
import { chooseFile } from './controls';

/** Picks a PNG screenshot of `page` as the feedback's picture. */
export async function attachScreenshot(page: Page) {
  const buffer = await page.screenshot();
  await chooseFile(page, 'Add a picture', {
    name: 'screenshot.png',
    mimeType: 'image/png',
    buffer,
  });
  await page.getByText('Picture attached').waitFor();
}
