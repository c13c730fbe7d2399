import { MS_PER_MINUTE, parseFeed, toIsoTimestamp, type Feed, type Ipo } from '@lotbook/core';
import { createStore, type StoreApi } from 'zustand';

import { createFeedRepository, type CachedFeed } from '../storage/feedRepository';
import type { StoreDependencies } from './StoreDependencies';

const MAX_FEED_AGE_MS = 30 * MS_PER_MINUTE;

export interface FeedState {
  /** Null until the cache or the first response has loaded. */
  feed: Feed | null;
  iposById: ReadonlyMap<string, Ipo>;
  lastFetchedAtMs: number | null;
  isCacheLoaded: boolean;
  isConnected: boolean;
  isRefreshing: boolean;
  hasRefreshFailed: boolean;
  loadCache: () => Promise<void>;
  /** Concurrent calls share one request. Never rejects: a failure sets `hasRefreshFailed`. */
  refreshFeed: () => Promise<void>;
  refreshFeedIfStale: () => Promise<void>;
  setIsConnected: (isConnected: boolean) => void;
}

export function createFeedStore({ services, showToast }: StoreDependencies): StoreApi<FeedState> {
  const { clock, feedClient, logError } = services;
  const repository = createFeedRepository(services);
  let pendingRefresh: Promise<void> | null = null;

  return createStore((set, get) => {
    function publishFeed({ feed, lastFetchedAt }: CachedFeed): void {
      const iposById =
        feed === get().feed ? get().iposById : new Map(feed.ipos.map((ipo) => [ipo.id, ipo]));
      set({ feed, iposById, lastFetchedAtMs: Date.parse(lastFetchedAt) });
    }

    /** Resolves to null if the request fails or the response is not a feed. */
    async function fetchLatestFeed(): Promise<Feed | null> {
      const cachedFeed = get().feed;
      try {
        const response = await feedClient.fetchFeed(cachedFeed?.etag ?? null);
        if (response.status === 'notModified') return cachedFeed;
        return parseFeed(response.body, cachedFeed?.ipos ?? []);
      } catch (error) {
        logError(error);
        return null;
      }
    }

    async function runRefresh(): Promise<void> {
      set({ isRefreshing: true });
      const feed = await fetchLatestFeed();
      if (feed === null) {
        set({ isRefreshing: false, hasRefreshFailed: true });
        return;
      }
      const cachedFeed = { feed, lastFetchedAt: toIsoTimestamp(clock.getNowMs()) };
      publishFeed(cachedFeed);
      set({ isRefreshing: false, hasRefreshFailed: false, isConnected: true });
      await repository.saveFeed(cachedFeed).catch((error: unknown) => {
        logError(error);
        showToast({ message: 'Could not save the IPO list for offline use.', isError: true });
      });
    }

    return {
      feed: null,
      iposById: new Map(),
      lastFetchedAtMs: null,
      isCacheLoaded: false,
      isConnected: true,
      isRefreshing: false,
      hasRefreshFailed: false,
      async loadCache() {
        const cachedFeed = await repository.loadFeed().catch(logError);
        if (cachedFeed) publishFeed(cachedFeed);
        set({ isCacheLoaded: true });
      },
      refreshFeed() {
        pendingRefresh ??= runRefresh().finally(() => {
          pendingRefresh = null;
        });
        return pendingRefresh;
      },
      async refreshFeedIfStale() {
        const { isCacheLoaded, lastFetchedAtMs, hasRefreshFailed, refreshFeed } = get();
        // A negative age means that the device clock was set back.
        const ageMs = Math.abs(clock.getNowMs() - (lastFetchedAtMs ?? 0));
        if (isCacheLoaded && (ageMs > MAX_FEED_AGE_MS || hasRefreshFailed)) await refreshFeed();
      },
      setIsConnected(isConnected) {
        const hasReconnected = isConnected && !get().isConnected;
        set({ isConnected });
        if (hasReconnected && get().isCacheLoaded) void get().refreshFeed();
      },
    };
  });
}
