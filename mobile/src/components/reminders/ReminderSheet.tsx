import type { Ipo } from '@lotbook/core';
import type { ReactNode } from 'react';

import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { NotificationNotice } from './NotificationNotice';
import { ReminderSwitches } from './ReminderSwitches';
import { useReminderBlocker } from './useReminderBlocker';

interface ReminderSheetProps {
  ipo: Ipo;
  isOpen: boolean;
  onClose: () => void;
}

export function ReminderSheet({ ipo, isOpen, onClose }: ReminderSheetProps): ReactNode {
  const blocker = useReminderBlocker();
  // While permission is requestable, the system prompt is over the sheet.
  const hasNotice = blocker === 'permissionDenied' || blocker === 'alertsOff';
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Reminders"
      subtitle={`${ipo.name} · India time`}
    >
      {hasNotice && <NotificationNotice blocker={blocker} />}
      <ReminderSwitches ipo={ipo} />
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
