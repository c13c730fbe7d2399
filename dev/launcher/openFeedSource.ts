import { resolve } from 'node:path';

import {
  createDatabaseFeedSource,
  parseDatabaseUrl,
  type FeedSource,
  type ServerConfig,
} from '@lotbook/server';

import { createMemoryFeedSource } from './createMemoryFeedSource';
import { createSampleFeedSource } from './createSampleFeedSource';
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
  return { ...createSampleFeedSource(Date.now()), description: 'sample data' };
}
