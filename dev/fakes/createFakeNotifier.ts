import type { NotificationContent, Reminder } from '@lotbook/core';
import type { Clock } from '@lotbook/mobile/src/services/clock';
import type { NotificationPermission, Notifier } from '@lotbook/mobile/src/services/Services';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** iOS keeps the soonest 64 pending notifications and silently drops the rest. */
const MAX_PENDING_COUNT = 64;

/** What the operating system holds, and keeps across launches of the app. */
export interface NotificationSystemState {
  permission: NotificationPermission['status'] | 'undetermined';
  /** The user's answer to the system prompt. */
  promptAnswer: NotificationPermission['status'];
  promptCount: number;
  /** Soonest first. */
  pending: Reminder[];
  delivered: NotificationContent[];
  /** Holds back due notifications, as Android does without the exact alarm permission. */
  isDeliveryDelayed: boolean;
}

export interface FakeNotifier extends Notifier {
  system: StoreApi<NotificationSystemState>;
  /** Runs on each minute tick of the clock. */
  deliverDueNotifications: () => void;
  /** Without a subscriber, the tap launches the app: the next subscriber receives it. */
  tapNotification: (id: string) => void;
}

/** In-memory notifications with the limits of both platforms. */
export function createFakeNotifier(clock: Clock): FakeNotifier {
  const system = createStore<NotificationSystemState>(() => ({
    permission: 'undetermined',
    promptAnswer: 'granted',
    promptCount: 0,
    pending: [],
    delivered: [],
    isDeliveryDelayed: false,
  }));
  const tapListeners = new Set<(id: string) => void>();
  let launchTapId: string | null = null;

  /** As on Android 13, an undetermined permission reads as `denied` with `canAskAgain`. */
  function readPermission(): NotificationPermission {
    const { permission } = system.getState();
    return {
      status: permission === 'granted' ? 'granted' : 'denied',
      canAskAgain: permission !== 'denied',
    };
  }

  /** As on Android, only the second refusal is final. */
  function showPrompt(): void {
    const { promptAnswer, promptCount } = system.getState();
    const isFinal = promptAnswer === 'granted' || promptCount > 0;
    system.setState({
      permission: isFinal ? promptAnswer : 'undetermined',
      promptCount: promptCount + 1,
    });
  }

  function listOtherPending(id: string): Reminder[] {
    return system.getState().pending.filter((notification) => notification.id !== id);
  }

  function deliverNotification({ id, title, body }: NotificationContent): void {
    const { permission, delivered } = system.getState();
    system.setState({
      pending: listOtherPending(id),
      delivered: permission === 'granted' ? [...delivered, { id, title, body }] : delivered,
    });
  }

  function deliverDueNotifications(): void {
    const { pending, isDeliveryDelayed } = system.getState();
    if (isDeliveryDelayed) return;
    pending.filter(({ fireAtMs }) => fireAtMs <= clock.getNowMs()).forEach(deliverNotification);
  }

  /** Neither platform delivers a notification that is scheduled for the past. */
  function replacePending(reminder: Reminder): void {
    const pending = listOtherPending(reminder.id);
    if (reminder.fireAtMs > clock.getNowMs()) pending.push(reminder);
    pending.sort((first, second) => first.fireAtMs - second.fireAtMs);
    system.setState({ pending: pending.slice(0, MAX_PENDING_COUNT) });
  }

  clock.subscribeToMinutes(deliverDueNotifications);
  return {
    system,
    deliverDueNotifications,
    isDeliveryExact: true,
    getPermission: () => Promise.resolve(readPermission()),
    requestPermission() {
      if (system.getState().permission === 'undetermined') showPrompt();
      return Promise.resolve(readPermission().status);
    },
    schedule(id, fireAtMs, title, body) {
      if (fireAtMs === null) deliverNotification({ id, title, body });
      else replacePending({ id, fireAtMs, title, body });
      return Promise.resolve(id);
    },
    cancel(scheduledId) {
      system.setState({ pending: listOtherPending(scheduledId) });
      return Promise.resolve();
    },
    listScheduledIds: () => Promise.resolve(system.getState().pending.map(({ id }) => id)),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      if (launchTapId !== null) listener(launchTapId);
      launchTapId = null;
      return () => tapListeners.delete(listener);
    },
    tapNotification(id) {
      if (tapListeners.size === 0) launchTapId = id;
      tapListeners.forEach((listener) => listener(id));
    },
  };
}
