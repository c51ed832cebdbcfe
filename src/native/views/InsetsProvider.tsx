import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

export function InsetsProvider({ children }: PropsWithChildren): ReactNode {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {/* Preloading can flash the keyboard at launch on iOS. */}
      <KeyboardProvider preload={false}>{children}</KeyboardProvider>
    </SafeAreaProvider>
  );
}
