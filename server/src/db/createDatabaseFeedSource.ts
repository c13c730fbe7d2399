import { addDaysToDate, getIndiaDate, type Ipo } from '@lotbook/core';

import { describeError } from '../describeError';
import type { FeedSource } from '../http/FeedSource';
import { connectDatabase } from './connectDatabase';
import { getFeedRevision } from './feedRevision';
import { loadIpos } from './ipoTable';

interface DatabaseFeedSource extends FeedSource {
  close(): Promise<void>;
}

interface DatabaseFeedSourceOptions {
  historyDayCount: number;
  getNowMs?: () => number;
  logger?: Pick<Console, 'log' | 'error'>;
}

const POLL_INTERVAL_MS = 1000;

/**
 * Resolves after the first attempt to load, successful or not. It keeps polling after a failure,
 * and supplies the last loaded issues in the meantime.
 */
export async function createDatabaseFeedSource(
  databaseUrl: string,
  { historyDayCount, getNowMs = Date.now, logger = console }: DatabaseFeedSourceOptions,
): Promise<DatabaseFeedSource> {
  const database = connectDatabase(databaseUrl);
  const listeners = new Set<() => void>();
  let ipos: Ipo[] | null = null;
  let loadedVersion: string | null = null;
  let loggedFailure: string | null = null;
  let pollTimer: ReturnType<typeof setTimeout> | undefined;
  let currentPoll: Promise<void>;

  async function reloadIposIfChanged(): Promise<void> {
    const earliestCloseDate = addDaysToDate(getIndiaDate(getNowMs()), -historyDayCount);
    const version = `${await getFeedRevision(database)}:${earliestCloseDate}`;
    if (version === loadedVersion) return;
    ipos = await loadIpos(database, earliestCloseDate);
    loadedVersion = version;
    logger.log(`Loaded the feed from the database. Issue count: ${ipos.length}.`);
    for (const listener of listeners) listener();
  }

  async function pollDatabase(): Promise<void> {
    try {
      await reloadIposIfChanged();
      loggedFailure = null;
    } catch (error) {
      const failure = describeError(error);
      if (failure !== loggedFailure) logger.error(failure);
      loggedFailure = failure;
      // A database restored from a backup can return with the same revision and other content.
      loadedVersion = null;
    }
    pollTimer = setTimeout(() => {
      currentPoll = pollDatabase();
    }, POLL_INTERVAL_MS);
  }

  currentPoll = pollDatabase();
  await currentPoll;

  return {
    getIpos: () => ipos,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async close() {
      await currentPoll;
      clearTimeout(pollTimer);
      await database.destroy();
    },
  };
}
