import { join } from 'node:path';

import { OperatorError } from '@lotbook/server';

const EXPO_PROJECT_DIRECTORY = join(__dirname, '..');
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/** Runs `expo start` until it exits or this process is told to stop. Throws if Expo fails. */
export async function runExpo(expoArguments: readonly string[], feedPort: string): Promise<void> {
  // execa is an ES module, and this workspace is CommonJS because Expo's tools expect that.
  const { execa } = await import('execa');
  const stopController = new AbortController();
  for (const signal of STOP_SIGNALS) process.on(signal, () => stopController.abort());

  const result = await execa('expo', ['start', ...expoArguments], {
    cwd: EXPO_PROJECT_DIRECTORY,
    preferLocal: true,
    // Expo prints its QR code and reads its shortcuts only on a terminal.
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_FEED_PORT: feedPort },
    cancelSignal: stopController.signal,
    reject: false,
  });
  // Ctrl-C reaches Expo directly, and can end it before this process handles the signal.
  const isStopped = stopController.signal.aborted || result.signal === 'SIGINT';
  if (result.failed && !isStopped) {
    throw new OperatorError(
      `Expo failed, so the feed server stopped too. ${result.shortMessage ?? ''}`,
    );
  }
}
