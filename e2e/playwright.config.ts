import { defineConfig } from '@playwright/test';
import which from 'which';

const previewPort = process.env.PREVIEW_PORT ?? '8090';
const baseURL = `http://localhost:${previewPort}`;

export default defineConfig({
  testDir: 'flows',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  globalSetup: './support/buildPreviewBundle.ts',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    timezoneId: 'America/Los_Angeles',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: {
    command: `npx expo start --localhost --no-dev --port ${previewPort}`,
    cwd: '../dev',
    url: baseURL,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    reuseExistingServer: process.env.CI !== 'true',
    timeout: 180_000,
  },
});
