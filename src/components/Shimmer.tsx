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
  /** Translucent, so that a gradient behind it shows through. */
  isOnGradient?: boolean;
}

/** One block of a loading state. */
export function Shimmer({
  height,
  width = '100%',
  borderRadius = 8,
  isOnGradient = false,
}: ShimmerProps): ReactNode {
  const { Gradient } = useServices().nativeViews;
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  // The library takes only a numeric width.
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const backgroundColor = isOnGradient
    ? colors.surfaceOnGradient
    : colors.border;
  const shimmerColors = isOnGradient
    ? [
        colors.transparentWhite,
        colors.surfaceOnGradient,
        colors.transparentWhite,
      ]
    : [colors.border, colors.surfaceMuted, colors.border];

  return (
    <View
      aria-hidden
      onLayout={event => setMeasuredWidth(event.nativeEvent.layout.width)}
      style={{ width, height, borderRadius, backgroundColor }}>
      <ShimmerPlaceholder
        // The library's types accept only a class; its code takes any component.
        LinearGradient={Gradient as ComponentClass<GradientProps>}
        width={measuredWidth}
        height={height}
        isInteraction={false}
        stopAutoRun={isMotionReduced}
        shimmerColors={shimmerColors}
        shimmerStyle={{ borderRadius }}
      />
    </View>
  );
}
