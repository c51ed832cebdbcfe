import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { useTheme } from '../styles/ThemeContext';
import type { ColorName } from '../styles/themes';
import {
  fontFamily,
  type FontWeight,
  type TextVariant,
  textVariants,
} from '../styles/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the weight of `variant`. */
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  weight,
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      {...textProps}
      style={[
        textVariants[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamily[weight] },
        style,
      ]}
    />
  );
}
