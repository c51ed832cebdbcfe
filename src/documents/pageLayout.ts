import type { PageSize } from '../domain/region';

export const PAGE_MARGIN = 44;
export const FOOTER_HEIGHT = 28;
/** From the outer edge of a box to its text: the border and the padding. */
export const BOX_INSET = 14;

/**
 * Not part of any element: it absorbs a renderer's rounding or a low height
 * estimate, either of which would otherwise add a page.
 */
const BOTTOM_MARGIN = 44;

/** Returns the area of a page that blocks may fill. */
export function getContentSize({ width, height }: PageSize): PageSize {
  return {
    width: width - 2 * PAGE_MARGIN,
    height: height - PAGE_MARGIN - FOOTER_HEIGHT - BOTTOM_MARGIN,
  };
}
