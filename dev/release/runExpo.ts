import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const MOBILE_DIRECTORY = path.resolve(__dirname, '../../mobile');

/** Runs the Expo CLI offline. On a non-zero exit code, throws an error that includes its stderr. */
export function runExpo(
  projectDirectory: string,
  expoArguments: string[],
  environment: Record<string, string> = {},
): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: projectDirectory,
    stdio: 'pipe',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...environment,
    },
  });
}
