import type { Locator, Page } from '@playwright/test';
import { PLOT_HEIGHT } from '../src/screens/home/chart/chartMetrics';
import { LIGHT_THEME } from '../src/styles/themes';
import { selectCustomRange } from './steps/home';
import { expect, test } from './support/fixtures';

const { moneyInFill, moneyOutFill } = LIGHT_THEME.colors;

// Motion is on, so that the tests cover the end state of the growing bars.
test.use({ contextOptions: { reducedMotion: 'no-preference' } });

function getBucket(page: Page, name: string) {
  return page.getByRole('radio', { name: `${name}: money in` });
}

/** Stops at offset 1: react-native-web's list ignores a single jump to 0. */
async function scrollChartToStart(page: Page) {
  const chart = page.getByRole('radiogroup', { name: 'In and out' });
  await chart.evaluate(element => {
    element.firstElementChild!.scrollLeft = 1;
  });
}

/** Counts the pixel rows of `bucket` that contain the `#RRGGBB` `color`. */
async function measureBarHeight(bucket: Locator, color: string) {
  const pngBytes = [...(await bucket.screenshot())];
  return bucket.page().evaluate(
    async input => {
      const bitmap = await createImageBitmap(
        new Blob([new Uint8Array(input.pngBytes)]),
      );
      const { width, height } = bitmap;
      const context = new OffscreenCanvas(width, height).getContext('2d')!;
      context.drawImage(bitmap, 0, 0);
      const pixels = new DataView(
        context.getImageData(0, 0, width, height).data.buffer,
      );
      const expectedPixel = parseInt(`${input.color.slice(1)}FF`, 16);
      const rowIndexes = new Set<number>();
      for (let index = 0; index < width * height; index++) {
        if (pixels.getUint32(index * 4) === expectedPixel) {
          rowIndexes.add(Math.floor(index / width));
        }
      }
      return rowIndexes.size;
    },
    { pngBytes, color },
  );
}

test('draws bars in proportion to their amounts', async ({ page, openApp }) => {
  await openApp({
    entries: [{ amountMinor: 20_000 }, { type: 'out', amountMinor: 5000 }],
  });
  const bucket = getBucket(page, 'Mar 21–27');

  await expect
    .poll(() => measureBarHeight(bucket, moneyInFill))
    .toBeCloseTo(PLOT_HEIGHT, -1);
  await expect
    .poll(() => measureBarHeight(bucket, moneyOutFill))
    .toBeCloseTo(PLOT_HEIGHT / 4, -1);
});

test('draws both ends of a range of decades as it scrolls', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({
    entries: [
      { date: '1970-01-01', amountMinor: 10_000 },
      { amountMinor: 20_000 },
    ],
  });
  await selectCustomRange(phone, { start: '1970-01-01', end: '2099-12-31' });
  const lastBucket = getBucket(page, 'March');
  const firstBucket = getBucket(page, 'January 1970');
  await expect(lastBucket).toBeInViewport();
  await expect
    .poll(() => measureBarHeight(lastBucket, moneyInFill))
    .toBeCloseTo(PLOT_HEIGHT, -1);

  await scrollChartToStart(page);

  await expect
    .poll(() => measureBarHeight(firstBucket, moneyInFill))
    .toBeCloseTo(PLOT_HEIGHT / 2, -1);
  expect(await page.getByRole('radio').count()).toBeLessThan(60);
});
