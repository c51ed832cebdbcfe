import type { ReactNode } from 'react';
import { useServices } from '../services/ServicesContext';
import { useTheme } from '../styles/ThemeContext';
import { BRAND_GRADIENT, GRADIENT_LOCATIONS } from '../styles/themes';

const BOTTOM_LEFT = { x: 0, y: 1 };
const TOP_RIGHT = { x: 1, y: 0 };

/** Fills its parent, which rounds it with `overflow: 'hidden'`. */
export function GradientFill({
  variant,
}: {
  variant: 'header' | 'loss' | 'brand';
}): ReactNode {
  const { Gradient } = useServices().nativeViews;
  const { headerGradient, lossGradient } = useTheme();
  const gradients = {
    header: headerGradient,
    loss: lossGradient,
    brand: BRAND_GRADIENT,
  };
  return (
    <Gradient
      colors={gradients[variant]}
      locations={GRADIENT_LOCATIONS}
      start={BOTTOM_LEFT}
      end={TOP_RIGHT}
    />
  );
}
