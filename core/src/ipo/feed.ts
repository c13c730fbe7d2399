import { z } from 'zod';

import { ipoSchema, type Ipo } from './ipoSchema';

export interface Feed {
  etag: string;
  /** False when the operator withholds GMP. The app then omits every GMP display. */
  isGmpIncluded: boolean;
  ipos: Ipo[];
}

const feedBodySchema = z.object({
  etag: z.string(),
  isGmpIncluded: z.boolean().default(true),
  ipos: z.array(z.unknown()),
});
const recordIdSchema = ipoSchema.pick({ id: true });

function findCachedIpo(record: unknown, cachedIpos: readonly Ipo[]): Ipo | undefined {
  const recordId = recordIdSchema.safeParse(record).data?.id;
  return cachedIpos.find((ipo) => ipo.id === recordId);
}

/**
 * Validates the body of `GET /v1/ipos`, and returns null if it is not a feed. An invalid record
 * keeps its version from `cachedIpos` or is skipped. Records with none valid are not a feed.
 */
export function parseFeed(body: unknown, cachedIpos: readonly Ipo[]): Feed | null {
  const feedBody = feedBodySchema.safeParse(body).data;
  if (feedBody === undefined) return null;

  // Compiling takes less time than it saves on one feed.
  const recordSchema = z.compile(ipoSchema);
  const iposById = new Map<string, Ipo>();
  for (const record of feedBody.ipos) {
    const ipo = recordSchema.safeParse(record).data ?? findCachedIpo(record, cachedIpos);
    if (ipo !== undefined) iposById.set(ipo.id, ipo);
  }
  if (iposById.size === 0 && feedBody.ipos.length > 0) return null;
  return { ...feedBody, ipos: [...iposById.values()] };
}
