import { createFeedClient, type FeedClient } from '@lotbook/mobile/src/services/feedClient';
import type { Connectivity } from '@lotbook/mobile/src/services/Services';

import { createEmitter } from './createEmitter';

interface FakeResponse {
  status: number;
  data?: unknown;
}

interface FakeNetwork {
  connectivity: Connectivity;
  /** The real client, on an Axios adapter that serves the feed from memory and honours the ETag. */
  feedClient: FeedClient;
  /** The `If-None-Match` header of each request so far. */
  requestEtags: unknown[];
  /** Replaces the response. An `Error` is thrown, as for a timeout. */
  injectedResponse: FakeResponse | Error | null;
  setFeed: (feed: { ipos: unknown[]; isGmpIncluded?: boolean }) => void;
  setIsConnected: (isConnected: boolean) => void;
}

export function createFakeNetwork(): FakeNetwork {
  const connectivityChanges = createEmitter<boolean>();
  let isOnline = true;
  let feedVersion = 0;
  let feedBody: { etag: string; ipos: unknown[] } = { etag: '"0"', ipos: [] };

  function buildResponse(etag: unknown): FakeResponse {
    if (!isOnline) throw new Error('Network Error');
    if (network.injectedResponse instanceof Error) throw network.injectedResponse;
    if (network.injectedResponse !== null) return network.injectedResponse;
    return etag === feedBody.etag
      ? { status: 304 }
      : { status: 200, data: JSON.stringify(feedBody) };
  }

  const network: FakeNetwork = {
    connectivity: {
      checkIsConnected: () => Promise.resolve(isOnline),
      subscribeToChanges: connectivityChanges.subscribe,
    },
    feedClient: createFeedClient('https://feed.example.com', (config) => {
      const etag = config.headers.get('If-None-Match');
      network.requestEtags.push(etag);
      const { status, data } = buildResponse(etag);
      if (config.validateStatus?.(status) === false) throw new Error(`Unexpected status ${status}`);
      return Promise.resolve({ status, data, statusText: '', headers: {}, config });
    }),
    requestEtags: [],
    injectedResponse: null,
    setFeed(feed) {
      feedVersion += 1;
      feedBody = { ...feed, etag: `W/"${feedVersion}"` };
    },
    setIsConnected(isConnected) {
      isOnline = isConnected;
      connectivityChanges.emit(isConnected);
    },
  };
  return network;
}
