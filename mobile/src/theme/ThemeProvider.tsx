import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useServices } from '../services/ServicesContext';
import { usePrefsStore } from '../stores/storeHooks';
import { COLORS } from './colors';
import { ColorSchemeContext } from './themeHooks';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { systemUi } = useServices();
  const preference = usePrefsStore((state) => state.value.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;

  useLayoutEffect(() => {
    systemUi.applyTheme(preference, COLORS[scheme].background);
  }, [systemUi, preference, scheme]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}
