import { readFile } from 'node:fs/promises';

import { ipoSchema, type Ipo } from '@lotbook/core';
import { OperatorError } from '@lotbook/server';

/** Returns every issue of a `{"ipos": [...]}` file, without an import's merging or history limit. */
export async function readFeedFile(path: string): Promise<Ipo[]> {
  let json: unknown;
  try {
    json = JSON.parse(new TextDecoder().decode(await readFile(path)));
  } catch (error) {
    throw new OperatorError(`Cannot read FEED_FILE ${path} as JSON. ${String(error)}`);
  }

  const records = typeof json === 'object' && json !== null && 'ipos' in json ? json.ipos : null;
  const { data: ipos, error } = ipoSchema.array().safeParse(records);
  if (error === undefined) return ipos;
  const messages = error.issues.map(
    (issue) => `FEED_FILE ${path}, ${['ipos', ...issue.path].join('.')}: ${issue.message}`,
  );
  throw new OperatorError(messages.join('\n'));
}
