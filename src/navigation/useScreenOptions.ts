import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

/** Screens draw their own headers. Reduced motion turns `animation` off. */
export function useScreenOptions(
  animation: 'default' | 'slide_from_bottom',
): NativeStackNavigationOptions {
  const isMotionReduced = useReducedMotion();
  return {
    headerShown: false,
    animation: isMotionReduced ? 'none' : animation,
    animationDuration: 250,
  };
}
