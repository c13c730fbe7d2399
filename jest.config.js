const testEnvironment = require.resolve('./test/TimeZoneEnvironment');

function defineNodeProject(workspace, timeZone) {
  return {
    displayName: `${workspace}:${timeZone}`,
    rootDir: workspace,
    testEnvironment,
    testEnvironmentOptions: { timeZone },
    transform: {
      '\\.ts$': [
        'babel-jest',
        {
          presets: [
            ['@babel/preset-env', { targets: { node: 'current' } }],
            '@babel/preset-typescript',
          ],
        },
      ],
    },
  };
}

function definePhoneProject(platform, timeZone) {
  return {
    displayName: platform,
    rootDir: 'mobile',
    preset: `jest-expo/${platform}`,
    testEnvironment,
    testEnvironmentOptions: { timeZone, customExportConditions: ['require', 'react-native'] },
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    moduleNameMapper: {
      '^axios$': require.resolve('axios'),
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

// Los Angeles and Auckland lie on either side of India, so a device-local date fails in one of them.
module.exports = {
  testTimeout: 60_000,
  // Each React Native suite leaves its module graph on the worker's heap.
  workerIdleMemoryLimit: '1GB',
  projects: [
    defineNodeProject('core', 'Asia/Kolkata'),
    defineNodeProject('core', 'America/Los_Angeles'),
    defineNodeProject('core', 'Pacific/Auckland'),
    defineNodeProject('server', 'America/Los_Angeles'),
    defineNodeProject('dev', 'UTC'),
    definePhoneProject('ios', 'America/Los_Angeles'),
    definePhoneProject('android', 'Pacific/Auckland'),
  ],
};
