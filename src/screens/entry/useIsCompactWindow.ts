import { useSafeAreaFrame } from 'react-native-safe-area-context';

/** Below this height, the fields and the keypad do not fit at full size. */
const COMPACT_WINDOW_HEIGHT = 780;

export function useIsCompactWindow(): boolean {
  return useSafeAreaFrame().height < COMPACT_WINDOW_HEIGHT;
}
