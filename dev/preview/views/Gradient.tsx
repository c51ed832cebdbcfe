import { type ReactNode, useId } from 'react';
import type { GradientProps } from '../../../src/services/nativeViews';

/** SVG, because a CSS gradient takes an angle and not two points. */
export function Gradient({
  colors,
  start,
  end,
  locations,
}: GradientProps): ReactNode {
  const id = useId();
  return (
    <svg aria-hidden className="gradient">
      <linearGradient id={id} x1={start.x} y1={start.y} x2={end.x} y2={end.y}>
        {colors.map((color, index) => (
          <stop
            key={index}
            offset={locations?.[index] ?? index / (colors.length - 1)}
            stopColor={color}
          />
        ))}
      </linearGradient>
      <rect width="100%" height="100%" fill={`url(#${id})`} />
    </svg>
  );
}
