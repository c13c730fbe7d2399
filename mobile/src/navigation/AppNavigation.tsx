import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { SheetProvider } from '../components/SheetProvider';
import { COLORS, type Colors } from '../theme/colors';
import { useActiveColorScheme } from '../theme/themeHooks';
import { NotificationTapHandler } from './NotificationTapHandler';
import { RootNavigator } from './RootNavigator';
import type { RootStackParamList } from './routes';

function buildNavigationTheme(baseTheme: Theme, { background, primary }: Colors): Theme {
  return { ...baseTheme, colors: { ...baseTheme.colors, background, primary } };
}

const NAVIGATION_THEMES = {
  light: buildNavigationTheme(DefaultTheme, COLORS.light),
  dark: buildNavigationTheme(DarkTheme, COLORS.dark),
};

export function AppNavigation(): ReactNode {
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={() => setIsReady(true)}
      theme={NAVIGATION_THEMES[useActiveColorScheme()]}
    >
      <SheetProvider>
        <RootNavigator />
        {isReady && <NotificationTapHandler navigation={navigationRef} />}
      </SheetProvider>
    </NavigationContainer>
  );
}
