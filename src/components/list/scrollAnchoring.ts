/**
 * For FlashList's `maintainVisibleContentPosition`. Anchoring would keep a new
 * first row hidden above the visible ones.
 */
export const NO_SCROLL_ANCHORING = { disabled: true };
