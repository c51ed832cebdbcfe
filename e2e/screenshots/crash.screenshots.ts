import { test } from '../support/fixtures';

test('crash', async ({ page, openApp, captureScreen, consoleErrors }) => {
  const phone = await openApp();
  await page.evaluate(() => {
    window.salejot.services.nativeViews.DatePicker = () => {
      throw new Error('DatePicker failed to render');
    };
  });
  await phone.navigate('AddEntry');
  await page.getByRole('button', { name: /^Date/ }).click();
  await page.getByRole('heading', { name: 'Something went wrong' }).waitFor();
  // React logs each error that a boundary catches.
  consoleErrors.length = 0;

  await captureScreen('crash');
});
