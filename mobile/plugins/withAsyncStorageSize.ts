import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Holds 50,000 trades with full-length notes (7 KB each) and a pending batch of the same size.
 * This is a limit, not an allocation: the database file grows with its content.
 */
const MAX_DATABASE_SIZE_MB = 1024;

/** Raises the 6 MB limit that AsyncStorage has on Android. */
export const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(MAX_DATABASE_SIZE_MB),
    );
    return gradleConfig;
  });
