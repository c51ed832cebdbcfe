import { type ReactNode, useRef } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

/** If it returns a promise, further presses are ignored until that settles. */
export type PressHandler = () => unknown;

interface AppPressableProps extends Omit<PressableProps, 'onPress' | 'style'> {
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
}

/** A `Pressable` with press feedback, on which a double tap acts once. */
export function AppPressable({
  onPress,
  style,
  ...pressableProps
}: AppPressableProps): ReactNode {
  const isPendingRef = useRef(false);

  async function handlePress(): Promise<void> {
    if (isPendingRef.current) {
      return;
    }
    const result = onPress();
    if (result instanceof Promise) {
      isPendingRef.current = true;
      await result.finally(() => {
        isPendingRef.current = false;
      });
    }
  }

  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
