import {
  FontAwesome6,
  type FontAwesome6SolidIconName,
} from '@react-native-vector-icons/fontawesome6/static';
import type { ReactNode } from 'react';
import { useTheme } from '../styles/ThemeContext';
import type { ColorName } from '../styles/themes';

export type IconName = FontAwesome6SolidIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the surrounding control carries the accessible label. */
export function Icon({
  name,
  size = 16,
  color = 'textPrimary',
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <FontAwesome6
      aria-hidden
      iconStyle="solid"
      name={name}
      size={size}
      color={colors[color]}
    />
  );
}
