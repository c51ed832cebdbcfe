import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DARK_THEME, LIGHT_THEME, type Theme } from './themes';

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet for each theme and returns the hook that picks one. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(defineStyles: (theme: Theme) => Styles): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(defineStyles(DARK_THEME));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
