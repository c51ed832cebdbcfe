import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ConfirmationProvider } from '../components/overlay/ConfirmationProvider';
import { OverlayHost } from '../components/overlay/OverlayHost';
import { MoneyProvider } from '../hooks/locale/useMoney';
import { useTheme } from '../styles/ThemeContext';
import { SnackbarHost } from './SnackbarHost';

interface NavigationShellProps {
  currencyCode?: string;
  children: ReactNode;
}

/** The container and overlays around a stack, signed in or not. */
export function NavigationShell({
  currencyCode,
  children,
}: NavigationShellProps): ReactNode {
  const { colors, isDark } = useTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <MoneyProvider currencyCode={currencyCode}>
      <NavigationContainer theme={navigationTheme}>
        <OverlayHost>
          <ConfirmationProvider>{children}</ConfirmationProvider>
          <SnackbarHost />
        </OverlayHost>
      </NavigationContainer>
    </MoneyProvider>
  );
}
