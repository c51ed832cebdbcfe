import { type ReactNode, useMemo } from 'react';
import { ThemeContext, useTheme } from '../../styles/ThemeContext';
import type { Theme } from '../../styles/themes';

/** Hexadecimal alpha suffixes that keep the two greyed bar series distinct. */
const LIGHT_FILL_ALPHA = '66';
const STRONG_FILL_ALPHA = 'B3';

interface StaleThemeProps {
  isStale: boolean;
  children: ReactNode;
}

/** Greys out `children` while `isStale` is set. */
export function StaleTheme({ isStale, children }: StaleThemeProps): ReactNode {
  const theme = useTheme();
  const providedTheme = useMemo(
    () => (isStale ? createGreyTheme(theme) : theme),
    [isStale, theme],
  );
  return <ThemeContext value={providedTheme}>{children}</ThemeContext>;
}

function createGreyTheme(theme: Theme): Theme {
  const { border, controlOutline, surfaceMuted, textSecondary } = theme.colors;
  return {
    ...theme,
    headerGradient: [border, border, surfaceMuted, surfaceMuted],
    colors: {
      ...theme.colors,
      textPrimary: textSecondary,
      moneyInText: textSecondary,
      dangerText: textSecondary,
      moneyInBackground: surfaceMuted,
      dangerBackground: surfaceMuted,
      infoBackground: surfaceMuted,
      moneyInFill: controlOutline + LIGHT_FILL_ALPHA,
      moneyOutFill: controlOutline + STRONG_FILL_ALPHA,
    },
  };
}
