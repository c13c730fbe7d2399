import { MOBILE_DIRECTORY, runExpo } from './runExpo';

// Gradle and Xcode run `export:embed` to bundle a release.
const EMBED_COMMAND =
  'export:embed --platform android --dev false --entry-file index.ts --bundle-output dist/index.bundle';

describe('a release build', () => {
  it.each([
    ['export', ''],
    ['export', 'http://feed.example.com'],
    ['export', 'https://'],
    [EMBED_COMMAND, ''],
  ])('fails in "expo %s" when EXPO_PUBLIC_FEED_URL is "%s"', (command, feedUrl) => {
    const environment = { EXPO_PUBLIC_FEED_URL: feedUrl, NODE_ENV: '' };

    expect(() => runExpo(MOBILE_DIRECTORY, command.split(' '), environment)).toThrow(
      'A release build requires EXPO_PUBLIC_FEED_URL to be the HTTPS base URL of the feed server, ' +
        `such as https://feed.example.com, received "${feedUrl}"`,
    );
  });
});
