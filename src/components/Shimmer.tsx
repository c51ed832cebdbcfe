import { type ComponentClass, type ReactNode, useState } from 'react';
import { type DimensionValue, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import ShimmerPlaceholder from 'react-native-shimmer-placeholder';
import type { GradientProps } from '../services/nativeViews';
import { useServices } from '../services/ServicesContext';
import { useTheme } from '../styles/ThemeContext';

interface ShimmerProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

/** One block of a loading state. */
export function Shimmer({
  height,
  width = '100%',
  borderRadius = 8,
}: ShimmerProps): ReactNode {
  const { Gradient } = useServices().nativeViews;
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  // The library takes only a numeric width.
  const [measuredWidth, setMeasuredWidth] = useState(0);

  return (
    <View
      aria-hidden
      onLayout={event => setMeasuredWidth(event.nativeEvent.layout.width)}
      style={{ width, height, borderRadius, backgroundColor: colors.border }}>
      <ShimmerPlaceholder
        // The library's types accept only a class; its code takes any component.
        LinearGradient={Gradient as ComponentClass<GradientProps>}
        width={measuredWidth}
        height={height}
        isInteraction={false}
        stopAutoRun={isMotionReduced}
        shimmerColors={[colors.border, colors.surfaceMuted, colors.border]}
        shimmerStyle={{ borderRadius }}
      />
    </View>
  );
}
