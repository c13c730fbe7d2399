import { listActiveReminders, type Ipo } from '@lotbook/core';
import { useState, type ReactNode } from 'react';

import { usePermissionStore, useTimeSelector, useWatchItem } from '../../stores/storeHooks';
import { IconButton, type IconButtonVariant } from '../IconButton';
import { ReminderSheet } from './ReminderSheet';
import { useReminderBlocker } from './useReminderBlocker';

const BELL_ICONS = {
  unset: { icon: 'notifications-outline', color: 'textSecondary' },
  set: { icon: 'notifications', color: 'primary' },
  paused: { icon: 'notifications-off-outline', color: 'warning' },
} as const;

interface ReminderButtonProps {
  ipo: Ipo;
  variant?: IconButtonVariant;
}

/** The bell, which opens the reminder sheet of `ipo` and asks for permission on first use. */
export function ReminderButton({ ipo, variant }: ReminderButtonProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const ensurePermission = usePermissionStore((state) => state.ensurePermission);
  const watchItem = useWatchItem(ipo.id);
  const activeState = useReminderBlocker() === null ? 'set' : 'paused';
  const reminderCount = useTimeSelector((nowMs) =>
    watchItem ? listActiveReminders(watchItem, ipo, nowMs).length : 0,
  );
  const stateText = reminderCount === 0 ? '' : `, ${reminderCount} ${activeState}`;

  function openSheet(): void {
    setIsSheetOpen(true);
    void ensurePermission();
  }

  return (
    <>
      <IconButton
        {...BELL_ICONS[reminderCount === 0 ? 'unset' : activeState]}
        label={`Reminders for ${ipo.name}${stateText}`}
        variant={variant}
        onPress={openSheet}
      />
      <ReminderSheet ipo={ipo} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
