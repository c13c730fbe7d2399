import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { Services, SystemUi } from '../Services';

// Must run at module scope, before the first frame would hide the splash screen.
void SplashScreen.preventAutoHideAsync();

export function createSystemUi(logError: Services['logError']): SystemUi {
  return {
    applyTheme(preference, backgroundColor) {
      Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
      setBackgroundColorAsync(backgroundColor).catch(logError);
    },
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
