/** Gesture Handler's defaults for starting a swipe and a long press. */
const SWIPE_DISTANCE = 10;
const LONG_PRESS_DURATION_MS = 500;

/** The style that Gesture Handler gives the view of a swipeable row. */
const GESTURE_VIEW_SELECTOR = '[style*="touch-action: pan-y"]';

/**
 * On a phone, a swipe or a long press cancels the press under it. Gesture
 * Handler's web build does not, so the release would also count as a click.
 */
export function installPressCancellation(): void {
  let pressStart: MouseEvent | null = null;

  function isGesture({ clientX, timeStamp }: MouseEvent): boolean {
    return (
      pressStart !== null &&
      (Math.abs(clientX - pressStart.clientX) > SWIPE_DISTANCE ||
        timeStamp - pressStart.timeStamp >= LONG_PRESS_DURATION_MS)
    );
  }

  function recordPressStart(event: MouseEvent): void {
    const target = event.target as Element;
    pressStart = target.closest(GESTURE_VIEW_SELECTOR) ? event : null;
  }

  function endPressFeedback(event: MouseEvent): void {
    if (event.buttons !== 0 && isGesture(event)) {
      // react-native-web terminates the responder on `dragstart`.
      event.target?.dispatchEvent(new MouseEvent('dragstart', event));
    }
  }

  function suppressClick(event: MouseEvent): void {
    const isFromKeyboard = event.detail === 0;
    if (!isFromKeyboard && isGesture(event)) {
      event.stopPropagation();
    }
  }

  window.addEventListener('pointerdown', recordPressStart, { capture: true });
  window.addEventListener('pointermove', endPressFeedback, { capture: true });
  window.addEventListener('click', suppressClick, { capture: true });
}
