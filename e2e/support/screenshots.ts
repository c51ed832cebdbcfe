import path from 'node:path';
import type { Page, ViewportSize } from '@playwright/test';
import { expectAccessibleScreen } from './accessibility';
import { BUILD_DIRECTORY } from './environment';

/** `onLayout` reports a frame late, and one change can cause another. */
const STABLE_FRAME_COUNT = 4;
const MAX_FRAME_COUNT = 40;

interface Variant {
  viewport: ViewportSize;
  colorScheme: 'light' | 'dark';
  fontScale: number;
}

const LIGHT_VARIANT: Variant = {
  viewport: { width: 390, height: 844 },
  colorScheme: 'light',
  fontScale: 1,
};

const VARIANTS: Record<string, Variant> = {
  light: LIGHT_VARIANT,
  dark: { ...LIGHT_VARIANT, colorScheme: 'dark' },
  small: { ...LIGHT_VARIANT, viewport: { width: 320, height: 568 } },
  large: { ...LIGHT_VARIANT, viewport: { width: 430, height: 932 } },
  'large-text': { ...LIGHT_VARIANT, fontScale: 2 },
};

const AXE_VARIANT_NAMES = ['light', 'dark'];

const selectedVariantNames =
  process.env.SCREENSHOT_VARIANTS?.split(',') ?? Object.keys(VARIANTS);

/** Writes build/screenshots/<variant>/<screenName>.png for each variant. */
export async function captureVariants(page: Page, screenName: string) {
  for (const variantName of selectedVariantNames) {
    const fileName = `${variantName}/${screenName}.png`;
    await applyVariant(page, getVariant(variantName));
    await page.screenshot({
      path: path.join(BUILD_DIRECTORY, 'screenshots', fileName),
    });
    if (AXE_VARIANT_NAMES.includes(variantName)) {
      await expectAccessibleScreen(page, fileName);
    }
  }
  await applyVariant(page, LIGHT_VARIANT);
}

function getVariant(name: string): Variant {
  const variant = VARIANTS[name];
  if (variant === undefined) {
    throw new Error(
      `SCREENSHOT_VARIANTS has "${name}"; expected some of ${Object.keys(VARIANTS)}`,
    );
  }
  return variant;
}

async function applyVariant(page: Page, variant: Variant) {
  await page.setViewportSize(variant.viewport);
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await page.evaluate(
    fontScale => window.salejot.setSwitches({ fontScale }),
    variant.fontScale,
  );
  await waitForStableLayout(page);
}

/** Waits until the markup stops changing. An endless animation times out. */
function waitForStableLayout(page: Page) {
  return page.evaluate(
    async ([requiredCount, maxCount]) => {
      let previousMarkup = '';
      let stableCount = 0;
      for (
        let count = 0;
        count < maxCount && stableCount < requiredCount;
        count++
      ) {
        await new Promise(requestAnimationFrame);
        const markup = document.body.innerHTML;
        stableCount = markup === previousMarkup ? stableCount + 1 : 0;
        previousMarkup = markup;
      }
    },
    [STABLE_FRAME_COUNT, MAX_FRAME_COUNT],
  );
}
