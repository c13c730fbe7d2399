// Lets Expo load the TypeScript modules that this file imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';

import packageJson from './package.json';
import { withAsyncStorageSize } from './plugins/withAsyncStorageSize';
import { withDataExtractionRules } from './plugins/withDataExtractionRules';
import { withoutRemotePush } from './plugins/withoutRemotePush';
import { COLORS } from './src/theme/colors';

interface AppVariant {
  slug: string;
  applicationId: string;
  /** The path of `mobile/assets`, relative to the Expo project. */
  assetDirectory: string;
}

/** Returns the native configuration that the release and a development build share. */
export function createAppConfig({ slug, applicationId, assetDirectory }: AppVariant): ExpoConfig {
  const config: ExpoConfig = {
    name: 'Lotbook',
    slug,
    version: packageJson.version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: applicationId,
      icon: { light: `${assetDirectory}/icon.png`, dark: `${assetDirectory}/icon-dark.png` },
      config: { usesNonExemptEncryption: false },
      infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
    },
    android: {
      package: applicationId,
      allowBackup: false,
      adaptiveIcon: {
        backgroundImage: `${assetDirectory}/android-icon-background.png`,
        foregroundImage: `${assetDirectory}/android-icon-foreground.png`,
        // The foreground has one colour, and Android reads only the alpha of this layer.
        monochromeImage: `${assetDirectory}/android-icon-foreground.png`,
      },
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'com.google.android.c2dm.permission.RECEIVE',
      ],
    },
    plugins: [
      [
        'expo-notifications',
        { icon: `${assetDirectory}/notification-icon.png`, color: COLORS.light.primary },
      ],
      [
        'expo-splash-screen',
        {
          image: `${assetDirectory}/splash-light.png`,
          imageWidth: 96,
          backgroundColor: COLORS.light.background,
          dark: {
            image: `${assetDirectory}/splash-dark.png`,
            backgroundColor: COLORS.dark.background,
          },
        },
      ],
    ],
  };
  // These are applied before `config.plugins`, as `withoutRemotePush` requires.
  return withoutRemotePush(withDataExtractionRules(withAsyncStorageSize(config)));
}

function assertHttpsFeedUrl(feedUrl = ''): void {
  if (z.url({ protocol: /^https$/ }).safeParse(feedUrl).success) return;
  throw new Error(
    'A release build requires EXPO_PUBLIC_FEED_URL to be the HTTPS base URL of the feed server, ' +
      `such as https://feed.example.com, received "${feedUrl}"`,
  );
}

export default function createReleaseConfig(): ExpoConfig {
  // Expo sets NODE_ENV to production whenever it bundles for release, from Gradle and Xcode too.
  if (process.env.NODE_ENV === 'production') assertHttpsFeedUrl(process.env.EXPO_PUBLIC_FEED_URL);
  return createAppConfig({
    slug: 'lotbook',
    applicationId: 'com.lotbook.app',
    assetDirectory: './assets',
  });
}
