import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastHost } from './components/ToastHost';
import { AppNavigation } from './navigation/AppNavigation';
import type { Services } from './services/Services';
import { ServicesContext } from './services/ServicesContext';
import { createStores } from './stores/createStores';
import { startStores } from './stores/startStores';
import { StoresContext } from './stores/storeHooks';
import { ThemeProvider } from './theme/ThemeProvider';
import { FONT_ASSETS } from './theme/typography';

export function App({ services }: { services: Services }): ReactNode {
  const [stores] = useState(() => createStores(services));
  useEffect(() => startStores(stores, services), [stores, services]);

  const [hasFonts, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const hasPrefs = useStore(stores.prefs, (state) => state.loadStatus !== 'loading');
  const isCacheLoaded = useStore(stores.feed, (state) => state.isCacheLoaded);
  // The splash screen stays up until the first frame can have the right theme, fonts and data.
  const isReady = (hasFonts || fontError !== null) && hasPrefs && isCacheLoaded;
  useEffect(() => {
    if (isReady) services.systemUi.hideSplashScreen();
  }, [isReady, services]);

  if (!isReady) return null;
  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <ThemeProvider>
                <ErrorBoundary>
                  <AppNavigation />
                  <ToastHost />
                </ErrorBoundary>
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoresContext>
    </ServicesContext>
  );
}
