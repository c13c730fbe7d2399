import { z } from 'zod';

import type { Ipo } from '../ipo';
import { toIsoTimestamp } from '../time';

export const watchItemSchema = z.object({
  ipoId: z.string().min(1),
  /** Names the row if the issue leaves the feed. */
  name: z.string(),
  addedAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  remindOpen: z.boolean(),
  remindClose: z.boolean(),
  remindAllot: z.boolean(),
  remindListEve: z.boolean(),
});

export type WatchItem = z.output<typeof watchItemSchema>;

/** Returns the record of a newly starred issue, with every reminder off. */
export function createWatchItem(ipo: Ipo, nowMs: number): WatchItem {
  const timestamp = toIsoTimestamp(nowMs);
  return {
    ipoId: ipo.id,
    name: ipo.name,
    addedAt: timestamp,
    updatedAt: timestamp,
    remindOpen: false,
    remindClose: false,
    remindAllot: false,
    remindListEve: false,
  };
}
