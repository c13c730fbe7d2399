import { z } from 'zod';

import { IPO_EVENT_TYPES, type Ipo, type IpoEventType } from '../ipo';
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

const REMINDER_FLAGS = {
  open: 'remindOpen',
  close: 'remindClose',
  allotment: 'remindAllot',
  listing: 'remindListEve',
} as const satisfies Record<IpoEventType, keyof WatchItem>;

export interface ReminderSetting {
  ipo: Ipo;
  eventType: IpoEventType;
  isEnabled: boolean;
}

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

/** Returns `items` unchanged if they already hold the issue of `item`. */
export function addWatchItem(items: WatchItem[], item: WatchItem): WatchItem[] {
  return items.some(({ ipoId }) => ipoId === item.ipoId) ? items : [...items, item];
}

/** Returns the events whose reminder is enabled, in event order. */
export function listEnabledEventTypes(item: WatchItem): IpoEventType[] {
  return IPO_EVENT_TYPES.filter((eventType) => item[REMINDER_FLAGS[eventType]]);
}

/** Enabling a reminder stars `ipo` if it is not in `items`. */
export function applyReminderSetting(
  items: WatchItem[],
  { ipo, eventType, isEnabled }: ReminderSetting,
  nowMs: number,
): WatchItem[] {
  const changes = { [REMINDER_FLAGS[eventType]]: isEnabled, updatedAt: toIsoTimestamp(nowMs) };
  const starredItems = isEnabled ? addWatchItem(items, createWatchItem(ipo, nowMs)) : items;
  return starredItems.map((item) => (item.ipoId === ipo.id ? { ...item, ...changes } : item));
}
