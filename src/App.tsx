import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { AppearanceProvider } from './hooks/appearance/useAppearance';
import { LocaleProvider } from './hooks/locale/useLocale';
import { i18n } from './i18n/i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { CrashBoundary } from './screens/crash/CrashBoundary';
import type { Services } from './services/Services';
import { ServicesContext } from './services/ServicesContext';
import { createStore } from './store/store';

export function App({ services }: { services: Services }): ReactNode {
  const { InsetsProvider } = services.nativeViews;

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <InsetsProvider>
            <AppearanceProvider>
              <CrashBoundary>
                <StoreProvider>
                  <LocaleProvider>
                    <RootNavigator />
                  </LocaleProvider>
                </StoreProvider>
              </CrashBoundary>
            </AppearanceProvider>
          </InsetsProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  );
}

/** Below `CrashBoundary`, so a restart after a crash gets a new store. */
function StoreProvider({ children }: PropsWithChildren): ReactNode {
  const [store] = useState(createStore);
  return <Provider store={store}>{children}</Provider>;
}
