import { once } from 'node:events';

import { parseDatabaseUrl, parseServerConfig } from './config';
import { createDatabaseFeedSource } from './db/createDatabaseFeedSource';
import { describeError } from './describeError';
import { startHttpServer } from './http/startHttpServer';

const SHUTDOWN_TIMEOUT_MS = 10_000;

async function runServer(): Promise<void> {
  const config = parseServerConfig(process.env);
  const feedSource = await createDatabaseFeedSource(parseDatabaseUrl(process.env), config);
  try {
    const app = await startHttpServer(feedSource, config);
    console.log(`Serving the feed on port ${new URL(app.listeningOrigin).port || config.port}.`);

    await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
    console.log('Shutting down.');
    setTimeout(() => process.exit(), SHUTDOWN_TIMEOUT_MS).unref();
    await app.close();
  } finally {
    await feedSource.close();
  }
}

runServer().catch((error: unknown) => {
  console.error(describeError(error));
  process.exitCode = 1;
});
