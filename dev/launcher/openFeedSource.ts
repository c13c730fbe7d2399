import { resolve } from 'node:path';

import {
  createDatabaseFeedSource,
  parseDatabaseUrl,
  type FeedSource,
  type ServerConfig,
} from '@lotbook/server';

import { createSampleIpos } from '../samples/createSampleIpos';
import { createMemoryFeedSource } from './createMemoryFeedSource';
import { readFeedFile } from './readFeedFile';

interface DevFeedSource extends FeedSource {
  description: string;
  close?: () => Promise<void>;
}

/** Chooses `DATABASE_URL`, else `FEED_FILE`, else the sample data. */
export async function openFeedSource(
  environment: Partial<Record<string, string>>,
  config: ServerConfig,
): Promise<DevFeedSource> {
  if (environment.DATABASE_URL) {
    const feedSource = await createDatabaseFeedSource(parseDatabaseUrl(environment), config);
    return { ...feedSource, description: 'the database at DATABASE_URL' };
  }
  if (environment.FEED_FILE) {
    const path = resolve(environment.INIT_CWD ?? '.', environment.FEED_FILE);
    return { ...createMemoryFeedSource(await readFeedFile(path)), description: path };
  }
  // The HTTP app calls `getIpos` on each minute boundary, so the samples follow the date.
  return {
    getIpos: createSampleIpos,
    subscribe: () => () => undefined,
    description: 'sample data',
  };
}
