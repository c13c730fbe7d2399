// Lets Expo load the TypeScript modules that this file imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createAppConfig } from '../mobile/app.config';

const config: ExpoConfig = {
  ...createAppConfig({
    slug: 'lotbook-dev',
    applicationId: 'com.lotbook.app.dev',
    assetDirectory: '../mobile/assets',
  }),
  platforms: ['ios', 'android', 'web'],
  web: { favicon: './brand/favicon.png' },
};

export default config;
