import type { FastifyInstance } from 'fastify';

import type { ServerConfig } from '../config';
import { OperatorError } from '../OperatorError';
import { createHttpApp } from './createHttpApp';
import type { FeedSource } from './FeedSource';

/** Throws an `OperatorError` if it cannot listen on `host` and `port`. */
export async function startHttpServer(
  feedSource: FeedSource,
  { host, port, isGmpIncluded }: ServerConfig,
): Promise<FastifyInstance> {
  const app = await createHttpApp(feedSource, { isGmpIncluded });
  try {
    await app.listen({ host, port });
  } catch (error) {
    await app.close();
    throw new OperatorError(
      String(error).includes('EADDRINUSE')
        ? `Port ${port} is in use. Stop the program that uses it, or set PORT to another port.`
        : `Cannot listen on HOST ${host} and PORT ${port}. ${String(error)}`,
    );
  }
  return app;
}
