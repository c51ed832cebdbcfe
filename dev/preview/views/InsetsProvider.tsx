import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useMemo,
} from 'react';
import { useWindowDimensions } from 'react-native';
import {
  KeyboardProvider,
  useKeyboardContext,
} from 'react-native-keyboard-controller';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import { useSwitch } from '../previewSwitches';

const MIN_NOTCHED_PHONE_HEIGHT = 780;
const NOTCHED_PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const SMALL_PHONE_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };

export function InsetsProvider({ children }: PropsWithChildren): ReactNode {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const hasNotch = height >= MIN_NOTCHED_PHONE_HEIGHT;

  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext
        value={hasNotch ? NOTCHED_PHONE_INSETS : SMALL_PHONE_INSETS}>
        <KeyboardProvider preload={false}>
          {children}
          <SimulatedKeyboard />
        </KeyboardProvider>
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

/** Covers the bottom of the screen, and moves what follows the keyboard. */
function SimulatedKeyboard(): ReactNode {
  const height = useSwitch('keyboardHeight');
  const { reanimated } = useKeyboardContext();
  const isOpen = height > 0;

  useEffect(() => {
    reanimated.height.set(-height);
    reanimated.progress.set(isOpen ? 1 : 0);
  }, [reanimated, height, isOpen]);

  return (
    isOpen && (
      <div aria-hidden className="keyboard" style={{ height }}>
        Keyboard
      </div>
    )
  );
}
