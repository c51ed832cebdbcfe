import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** A phone scrolls by touch or by screen reader, never by keyboard focus. */
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

/** Fails the test, without ending it, on a serious or critical violation. */
export async function expectAccessibleScreen(
  page: Page,
  screenName = 'screen',
) {
  const { violations } = await new AxeBuilder({ page })
    .include('#phone')
    .options({ resultTypes: ['violations'] })
    .disableRules(BROWSER_ONLY_RULES)
    // The page has no frames, so axe needs no second page to merge results.
    .setLegacyMode()
    .analyze();
  const descriptions = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
  expect.soft(descriptions, `axe violations in ${screenName}`).toEqual([]);
}
