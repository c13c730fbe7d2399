import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { COLORS, type Colors } from '../theme/colors';
import { useActiveColorScheme } from '../theme/themeHooks';
import { RootNavigator } from './RootNavigator';

function buildNavigationTheme(baseTheme: Theme, { background, primary }: Colors): Theme {
  return { ...baseTheme, colors: { ...baseTheme.colors, background, primary } };
}

const NAVIGATION_THEMES = {
  light: buildNavigationTheme(DefaultTheme, COLORS.light),
  dark: buildNavigationTheme(DarkTheme, COLORS.dark),
};

export function AppNavigation(): ReactNode {
  return (
    <NavigationContainer theme={NAVIGATION_THEMES[useActiveColorScheme()]}>
      <BottomSheetModalProvider>
        <RootNavigator />
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
