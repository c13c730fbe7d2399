import { MS_PER_MINUTE } from '@lotbook/core';
import { fastify, type FastifyInstance } from 'fastify';

import { buildSnapshot, type Snapshot } from './buildSnapshot';
import type { FeedSource } from './FeedSource';
import { hasMatchingEtag, isGzipAccepted } from './requestHeaders';

export interface HttpAppOptions {
  /** False withholds `gmp` and `gmpHistory`. Defaults to true. */
  isGmpIncluded?: boolean;
  /** The clock from which `status` is derived. Defaults to `Date.now`. */
  getNowMs?: () => number;
}

const FEED_PATH = '/v1/ipos';
const FEED_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-expose-headers': 'ETag',
  'cache-control': 'public, max-age=0, s-maxage=60',
  vary: 'Accept-Encoding',
};
const PREFLIGHT_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-allow-methods': 'GET, HEAD',
  'access-control-allow-headers': 'If-None-Match, Cache-Control',
  'access-control-max-age': '86400',
};
const NOT_READY_HEADERS = {
  'access-control-allow-origin': '*',
  'cache-control': 'no-store',
  'retry-after': '5',
};
const NOT_READY_BODY = { status: 'loading' };

/** Returns the read-only HTTP app, not yet listening. `app.close()` stops its timer. */
export async function createHttpApp(
  feedSource: FeedSource,
  { isGmpIncluded = true, getNowMs = Date.now }: HttpAppOptions = {},
): Promise<FastifyInstance> {
  let snapshot: Snapshot | null = null;
  let minuteTimer: ReturnType<typeof setTimeout> | undefined;

  function rebuildSnapshot(): void {
    const nowMs = getNowMs();
    const ipos = feedSource.getIpos(nowMs);
    if (ipos === null) return;
    snapshot = buildSnapshot(ipos, { nowMs, isGmpIncluded, previousSnapshot: snapshot });
  }

  // `status` depends on the time, and rebuilding on the boundary keeps replicas on one ETag.
  function rebuildSnapshotEachMinute(): void {
    const delayMs = MS_PER_MINUTE - (getNowMs() % MS_PER_MINUTE);
    minuteTimer = setTimeout(rebuildSnapshotEachMinute, delayMs);
    rebuildSnapshot();
  }

  // Fastify's logger stays off, because its request serialiser records the client's address.
  const app = fastify();

  app.get(FEED_PATH, ({ headers }, reply) => {
    if (snapshot === null) {
      reply.code(503).headers(NOT_READY_HEADERS).send(NOT_READY_BODY);
      return;
    }
    reply.headers(FEED_HEADERS).header('etag', snapshot.etag);
    if (hasMatchingEtag(headers['if-none-match'], snapshot.etag)) {
      reply.code(304).send();
      return;
    }
    reply.type('application/json; charset=utf-8');
    if (isGzipAccepted(headers['accept-encoding'])) {
      reply.header('content-encoding', 'gzip').send(snapshot.gzipBody);
    } else {
      reply.send(snapshot.jsonBody);
    }
  });
  app.options(FEED_PATH, (_request, reply) => {
    reply.code(204).headers(PREFLIGHT_HEADERS).send();
  });
  app.get('/healthz', () => ({ status: 'ok' }));
  app.get('/readyz', (_request, reply) => {
    if (snapshot === null) reply.code(503).headers(NOT_READY_HEADERS).send(NOT_READY_BODY);
    else reply.send({ status: 'ready' });
  });

  rebuildSnapshotEachMinute();
  const unsubscribe = feedSource.subscribe(rebuildSnapshot);
  app.addHook('onClose', () => {
    clearTimeout(minuteTimer);
    unsubscribe();
  });
  await app.ready();
  return app;
}
