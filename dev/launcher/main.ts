import { describeError, parseServerConfig, startHttpServer } from '@lotbook/server';

import { openFeedSource } from './openFeedSource';
import { runExpo } from './runExpo';

const LOOPBACK_ADDRESS = '127.0.0.1';

async function runLauncher(expoArguments: readonly string[]): Promise<void> {
  const hostOverride = expoArguments.includes('--localhost') ? { HOST: LOOPBACK_ADDRESS } : {};
  const config = parseServerConfig({ ...process.env, ...hostOverride });
  const feedSource = await openFeedSource(process.env, config);
  try {
    const app = await startHttpServer(feedSource, config);
    const { port } = new URL(app.listeningOrigin);
    console.log(`Serving ${feedSource.description} at http://localhost:${port}/v1/ipos`);
    await runExpo(expoArguments, port).finally(() => app.close());
  } finally {
    await feedSource.close?.();
  }
}

runLauncher(process.argv.slice(2)).catch((error: unknown) => {
  console.error(describeError(error));
  process.exitCode = 1;
});
