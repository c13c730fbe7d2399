import { parseDatabaseUrl, parseServerConfig } from './config';
import { createDatabaseFeedSource } from './db/createDatabaseFeedSource';
import { describeError } from './describeError';
import { startHttpServer } from './http/startHttpServer';

const SHUTDOWN_TIMEOUT_MS = 10_000;

/** The listeners stay, because npm repeats the signal and its default action ends the process. */
function waitForStopSignal(): Promise<unknown> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

async function runServer(): Promise<void> {
  const stopSignal = waitForStopSignal();
  const config = parseServerConfig(process.env);
  const feedSource = await createDatabaseFeedSource(parseDatabaseUrl(process.env), config);
  try {
    const app = await startHttpServer(feedSource, config);
    console.log(`Serving the feed on port ${new URL(app.listeningOrigin).port || config.port}.`);

    await stopSignal;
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
