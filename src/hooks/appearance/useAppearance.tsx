import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useState,
} from 'react';
import {
  Appearance as NativeAppearance,
  StatusBar,
  useColorScheme,
} from 'react-native';
import { createRequiredContext } from '../../services/requiredContext';
import { useServices } from '../../services/ServicesContext';
import { ThemeContext } from '../../styles/ThemeContext';
import { DARK_THEME, LIGHT_THEME } from '../../styles/themes';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export type Appearance = (typeof APPEARANCES)[number];

const STORAGE_KEY = 'appearance';

interface AppearanceSetting {
  appearance: Appearance;
  selectAppearance(appearance: Appearance): void;
}

const [AppearanceContext, useAppearance] =
  createRequiredContext<AppearanceSetting>('AppearanceContext');

export { useAppearance };

/** Provides the theme. The setting belongs to the phone, not to an account. */
export function AppearanceProvider({ children }: PropsWithChildren): ReactNode {
  const { secureStorage, crashReporter } = useServices();
  const [appearance, setAppearance] = useState<Appearance>('system');
  const systemScheme = useColorScheme();
  const isDark =
    (appearance === 'system' ? systemScheme : appearance) === 'dark';

  useEffect(() => {
    secureStorage
      .getItem(STORAGE_KEY)
      .then(storedValue =>
        setAppearance(
          APPEARANCES.find(value => value === storedValue) ?? 'system',
        ),
      )
      .catch(crashReporter.reportError);
  }, [secureStorage, crashReporter]);

  // Native views, such as Android's date picker, do not read `ThemeContext`.
  useEffect(() => {
    NativeAppearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance,
    );
  }, [appearance]);

  function selectAppearance(selectedAppearance: Appearance): void {
    setAppearance(selectedAppearance);
    secureStorage
      .setItem(STORAGE_KEY, selectedAppearance)
      .catch(crashReporter.reportError);
  }

  return (
    <AppearanceContext value={{ appearance, selectAppearance }}>
      <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        {children}
      </ThemeContext>
    </AppearanceContext>
  );
}
