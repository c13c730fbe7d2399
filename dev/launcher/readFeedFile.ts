import { readFile } from 'node:fs/promises';

import { ipoSchema, type Ipo } from '@lotbook/core';
import { OperatorError } from '@lotbook/server';
import { z } from 'zod';

const feedFileSchema = z.object({ ipos: z.array(ipoSchema) }, 'expected {"ipos": [...]}');

/** Returns every issue of a `{"ipos": [...]}` file, without an import's merging or history limit. */
export async function readFeedFile(path: string): Promise<Ipo[]> {
  let json: unknown;
  try {
    json = JSON.parse(new TextDecoder().decode(await readFile(path)));
  } catch (error) {
    throw new OperatorError(`Cannot read FEED_FILE ${path} as JSON. ${String(error)}`);
  }

  const { data: feed, error } = feedFileSchema.safeParse(json);
  if (error === undefined) return feed.ipos;
  const messages = error.issues.map(
    (issue) => `FEED_FILE ${path}, ${issue.path.join('.')}: ${issue.message}`,
  );
  throw new OperatorError(messages.join('\n'));
}
