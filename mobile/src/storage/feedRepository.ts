import type { Feed } from '@lotbook/core';
import { z } from 'zod';

import { createChunkedRepository, type StorageServices } from './chunkedRepository';
import { createValueRepository } from './valueRepository';

const feedMetaSchema = z.object({ etag: z.string(), lastFetchedAt: z.iso.datetime() });
// The feed was validated when it was fetched, so launch does not validate each record again.
const cachedFeedSchema = z.object({ feed: z.custom<Feed>(), lastFetchedAt: z.iso.datetime() });

export type CachedFeed = z.output<typeof cachedFeedSchema>;

interface FeedRepository {
  /** Resolves to null if there is no usable cache. */
  loadFeed: () => Promise<CachedFeed | null>;
  saveFeed: (cachedFeed: CachedFeed) => Promise<void>;
}

/** `FeedMeta` has its own key, so that a 304 updates `lastFetchedAt` without rewriting the feed. */
export function createFeedRepository(services: StorageServices): FeedRepository {
  const cacheRepository = createChunkedRepository(services, 'feed', cachedFeedSchema);
  const metaRepository = createValueRepository(services.storage, 'feedMeta', feedMetaSchema);
  let storedFeed: Feed | null = null;

  return {
    async loadFeed() {
      const [cache, meta] = await Promise.all([
        cacheRepository.loadValue(),
        metaRepository.loadValue(),
      ]);
      if (cache.status !== 'loaded') return null;
      storedFeed = cache.value.feed;
      const isMetaCurrent = meta.status === 'loaded' && meta.value.etag === storedFeed.etag;
      return isMetaCurrent
        ? { ...cache.value, lastFetchedAt: meta.value.lastFetchedAt }
        : cache.value;
    },
    async saveFeed({ feed, lastFetchedAt }) {
      if (feed !== storedFeed) await cacheRepository.saveValue({ feed, lastFetchedAt });
      storedFeed = feed;
      await metaRepository.saveValue({ etag: feed.etag, lastFetchedAt });
    },
  };
}
