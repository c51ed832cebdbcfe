import type { FileChooser, Page } from '@playwright/test';

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name }).click();
}

/** Presses the button that opens a picker, and chooses `file` in it. */
export async function chooseFile(
  page: Page,
  buttonName: string | RegExp,
  file: Parameters<FileChooser['setFiles']>[0],
) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles(file);
}
