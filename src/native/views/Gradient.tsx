import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type { GradientProps } from '../../services/nativeViews';

/**
 * The library runs through the legacy interop layer, which has layout faults.
 * It gets no children, and a plain view keeps touches away from it.
 */
export function Gradient(props: GradientProps): ReactNode {
  return (
    <View pointerEvents="none" style={StyleSheet.absoluteFill}>
      <LinearGradient {...props} style={StyleSheet.absoluteFill} />
    </View>
  );
}
