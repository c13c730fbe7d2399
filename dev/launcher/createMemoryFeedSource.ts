import type { Ipo } from '@lotbook/core';
import type { FeedSource } from '@lotbook/server';

export interface MemoryFeedSource extends FeedSource {
  /** Replaces the issues. The next request to the HTTP app receives them. */
  setIpos(ipos: readonly Ipo[]): void;
}

export function createMemoryFeedSource(initialIpos: readonly Ipo[]): MemoryFeedSource {
  let currentIpos = initialIpos;
  const listeners = new Set<() => void>();

  return {
    getIpos: () => currentIpos,
    setIpos(ipos) {
      currentIpos = ipos;
      for (const listener of listeners) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
