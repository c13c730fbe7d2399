import { planReminders, type Reminder, type ReminderSources } from '@lotbook/core';
import { Mutex } from 'async-mutex';
import { shallow } from 'zustand/shallow';

import type { Services } from '../services/Services';

interface ReminderScheduler {
  /** Makes the pending notifications match `sources`. Calls run in order, and never reject. */
  reconcileReminders: (sources: ReminderSources) => Promise<void>;
}

export function createReminderScheduler({
  clock,
  logError,
  notifier,
}: Services): ReminderScheduler {
  const mutex = new Mutex();
  // Not persisted, so that a launch schedules everything again: a force stop clears Android's alarms.
  const scheduledReminders = new Map<string, Reminder>();

  async function scheduleReminder(reminder: Reminder): Promise<void> {
    await notifier.schedule(reminder.id, reminder.fireAtMs, reminder.title, reminder.body);
    scheduledReminders.set(reminder.id, reminder);
  }

  async function applySources(sources: ReminderSources): Promise<void> {
    const [pendingIds, permission] = await Promise.all([
      notifier.listScheduledIds(),
      notifier.getPermission(),
    ]);
    const nowMs = clock.getNowMs();
    const { reminders, retainedIds } = planReminders(sources, nowMs);

    function isObsolete(id: string): boolean {
      const plannedReminder = reminders.find((reminder) => reminder.id === id);
      const scheduledAtMs = scheduledReminders.get(id)?.fireAtMs;
      // This overrides `retainedIds`, for a date that has moved from the future to today.
      if (scheduledAtMs !== undefined && scheduledAtMs > nowMs) {
        return scheduledAtMs !== plannedReminder?.fireAtMs;
      }
      return plannedReminder === undefined && !retainedIds.includes(id);
    }

    function isScheduled(reminder: Reminder): boolean {
      return (
        pendingIds.includes(reminder.id) && shallow(scheduledReminders.get(reminder.id), reminder)
      );
    }

    // Cancelling first keeps the pending count within the limit of iOS.
    const obsoleteIds = pendingIds.filter(isObsolete);
    await Promise.all(obsoleteIds.map((id) => notifier.cancel(id).catch(logError)));
    if (permission.status !== 'granted') return;
    const missingReminders = reminders.filter((reminder) => !isScheduled(reminder));
    await Promise.all(
      missingReminders.map((reminder) => scheduleReminder(reminder).catch(logError)),
    );
  }

  return {
    reconcileReminders: (sources) =>
      mutex.runExclusive(() => applySources(sources)).catch(logError),
  };
}
