import { gunzipSync } from 'node:zlib';

import { parseFeed } from '@lotbook/core';
import { buildIpo } from '@lotbook/core/test/buildIpo';
import { parseIndiaTime } from '@lotbook/core/test/parseIndiaTime';

import { createMemoryFeedSource } from '../../../dev/launcher/createMemoryFeedSource';
import { createHttpApp } from './createHttpApp';

const ipo = buildIpo({ gmp: 40, gmpHistory: [{ at: '2027-01-11T06:00:00Z', gmp: 40 }] });
let app;

async function startApp(ipos = [ipo], options = {}) {
  const feedSource = createMemoryFeedSource(ipos);
  app = await createHttpApp(feedSource, options);
  return feedSource;
}

function requestFeed(headers = {}) {
  return app.inject({ url: '/v1/ipos', headers });
}

beforeEach(() => {
  jest.useFakeTimers({
    now: parseIndiaTime('2027-01-13 16:59:30'),
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
});

afterEach(async () => {
  await app.close();
  jest.useRealTimers();
});

it('serves a body that the client accepts', async () => {
  await startApp();

  const response = await requestFeed();

  expect(parseFeed(response.json(), [])).toEqual({
    etag: response.headers.etag,
    isGmpIncluded: true,
    ipos: [ipo],
  });
});

it('sends the caching and CORS headers', async () => {
  await startApp();

  expect((await requestFeed()).headers).toMatchObject({
    'access-control-allow-origin': '*',
    'cache-control': 'public, max-age=0, s-maxage=60',
    vary: 'Accept-Encoding',
  });
});

it('allows If-None-Match in a CORS preflight', async () => {
  await startApp();

  const response = await app.inject({ method: 'OPTIONS', url: '/v1/ipos' });

  expect(response.statusCode).toBe(204);
  expect(response.headers['access-control-allow-headers']).toContain('If-None-Match');
});

it.each([
  ['the etag of the body', (etag) => etag],
  ['its strong form', (etag) => etag.replace('W/', '')],
  ['a list that contains it', (etag) => `"other", ${etag}`],
  ['a wildcard', () => '*'],
])('returns 304 when If-None-Match is %s', async (_name, buildHeader) => {
  await startApp();
  const { etag } = (await requestFeed()).json();

  const response = await requestFeed({ 'if-none-match': buildHeader(etag) });

  expect(response).toMatchObject({ statusCode: 304, body: '', headers: { etag } });
});

it('serves changed issues to a client that holds the previous ETag', async () => {
  const feedSource = await startApp();
  const { etag } = (await requestFeed()).json();

  feedSource.setIpos([buildIpo({ gmp: 55 })]);

  expect((await requestFeed({ 'if-none-match': etag })).json().ipos[0].gmp).toBe(55);
});

it.each(['gzip', 'br, GZIP;q=0.5'])('compresses for Accept-Encoding %j', async (header) => {
  await startApp();

  const response = await requestFeed({ 'accept-encoding': header });

  expect(response.headers['content-encoding']).toBe('gzip');
  expect(gunzipSync(response.rawPayload).toString()).toBe((await requestFeed()).body);
});

it.each(['', 'br', 'gzip;q=0'])('does not compress for Accept-Encoding %j', async (header) => {
  await startApp();

  const response = await requestFeed({ 'accept-encoding': header });

  expect(response.headers['content-encoding']).toBeUndefined();
});

it('derives status again on the minute boundary', async () => {
  await startApp();
  expect((await requestFeed()).json().ipos[0].status).toBe('ONGOING');

  jest.advanceTimersByTime(30_000);

  expect((await requestFeed()).json().ipos[0].status).toBe('CLOSED');
});

it('keeps the ETag across a minute in which no status changes', async () => {
  await startApp([buildIpo({ closeDate: '2027-01-12' })]);
  const { etag } = (await requestFeed()).json();

  jest.advanceTimersByTime(120_000);

  expect((await requestFeed()).json().etag).toBe(etag);
});

it('withholds GMP when isGmpIncluded is false', async () => {
  await startApp([ipo], { isGmpIncluded: false });

  expect((await requestFeed()).json()).toMatchObject({
    isGmpIncluded: false,
    ipos: [{ gmp: null, gmpHistory: [] }],
  });
});

it.each([
  ['/healthz', 200],
  ['/readyz', 503],
  ['/v1/ipos', 503],
])('answers %s with %i before the source has loaded', async (url, statusCode) => {
  await startApp(null);

  expect((await app.inject({ url })).statusCode).toBe(statusCode);
});

it('becomes ready when the source loads', async () => {
  const feedSource = await startApp(null);

  feedSource.setIpos([]);

  expect((await app.inject({ url: '/readyz' })).statusCode).toBe(200);
});

it.each(['POST', 'PUT', 'DELETE'])('has no %s route', async (method) => {
  await startApp();

  expect((await app.inject({ method, url: '/v1/ipos' })).statusCode).toBe(404);
});

it('leaves no timer after close', async () => {
  await startApp();

  await app.close();

  expect(jest.getTimerCount()).toBe(0);
});
