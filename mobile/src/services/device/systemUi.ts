import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { SystemUi } from '../Services';

// Must run at module scope, before the first frame would hide the splash screen.
void SplashScreen.preventAutoHideAsync();

export const systemUi: SystemUi = {
  applyTheme(preference, backgroundColor) {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
    void setBackgroundColorAsync(backgroundColor);
  },
  hideSplashScreen: () => SplashScreen.hide(),
};
