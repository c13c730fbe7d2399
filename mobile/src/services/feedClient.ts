import axios, { type AxiosAdapter } from 'axios';

const REQUEST_TIMEOUT_MS = 10_000;
const HTTP_OK = 200;
const HTTP_NOT_MODIFIED = 304;

type FeedResponse = { status: 'modified'; body: unknown } | { status: 'notModified' };

export interface FeedClient {
  /** Rejects on a timeout, a network failure, or any status but 200 and 304. */
  fetchFeed: (etag: string | null) => Promise<FeedResponse>;
}

export function createFeedClient(baseUrl: string, adapter?: AxiosAdapter): FeedClient {
  const httpClient = axios.create({
    adapter,
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: (status) => status === HTTP_OK || status === HTTP_NOT_MODIFIED,
    withCredentials: false,
  });
  return {
    async fetchFeed(etag) {
      const headers = etag === null ? {} : { 'If-None-Match': etag };
      const response = await httpClient.get<unknown>('/v1/ipos', { headers });
      if (response.status === HTTP_NOT_MODIFIED) return { status: 'notModified' };
      return { status: 'modified', body: response.data };
    },
  };
}
