import { App } from '@lotbook/mobile/src/App';
import { createDeviceServices } from '@lotbook/mobile/src/services/device/createDeviceServices';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { startBrowserPreview } from './browser/startBrowserPreview';

// Set by `npm run dev`.
const feedPort = String(process.env.EXPO_PUBLIC_FEED_PORT);

if (Platform.OS === 'web') {
  void startBrowserPreview(feedPort);
} else {
  // The feed runs on the computer that serves the bundle.
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  const services = createDeviceServices(`http://${hostname}:${feedPort}`);
  registerRootComponent(() => <App services={services} />);
}
