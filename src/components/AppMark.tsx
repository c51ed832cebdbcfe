import { type ReactNode, useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../styles/ThemeContext';
import { BRAND_GRADIENT, GRADIENT_LOCATIONS } from '../styles/themes';

/** Draws assets/app-mark.svg. */
export function AppMark({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="1" x2="1" y2="0">
          {BRAND_GRADIENT.map((color, index) => (
            <Stop
              key={color}
              offset={GRADIENT_LOCATIONS[index]}
              stopColor={color}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={64} height={64} rx={16} fill={`url(#${gradientId})`} />
      <Path
        d="M17 17a4 4 0 0 1 4-4h22a4 4 0 0 1 4 4v34l-5-3.5-5 3.5-5-3.5-5 3.5-5-3.5-5 3.5z"
        fill={colors.onFill}
      />
      <Path
        d="M23.5 36l6-6.5 4 3.5 7-8.5M35.5 24h5.3v5.3"
        fill="none"
        stroke={colors.inverseAccent}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
