import { useState, type ReactNode } from 'react';

import { usePermissionStore } from '../../stores/storeHooks';
import { SwitchRow } from '../SwitchRow';

interface NotificationSwitchRowProps {
  title: string;
  subtitle: string;
  isOn: boolean;
  onSave: (isOn: boolean) => Promise<unknown>;
  isDisabled?: boolean;
}

/** A switch that needs notification permission to turn on, and is disabled while that is denied. */
export function NotificationSwitchRow({
  title,
  subtitle,
  isOn,
  onSave,
  isDisabled = false,
}: NotificationSwitchRowProps): ReactNode {
  const { status, ensurePermission } = usePermissionStore((state) => state);
  // The native switch reverts unless `isOn` changes at once, before `onSave` resolves.
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);

  async function saveValue(shouldTurnOn: boolean): Promise<void> {
    setPendingValue(shouldTurnOn);
    if (!shouldTurnOn || (await ensurePermission())) await onSave(shouldTurnOn);
    setPendingValue(null);
  }

  return (
    <SwitchRow
      title={title}
      subtitle={subtitle}
      isOn={pendingValue ?? isOn}
      isDisabled={isDisabled || status === 'denied'}
      onChange={(shouldTurnOn) => void saveValue(shouldTurnOn)}
    />
  );
}
