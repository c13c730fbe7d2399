import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePermissionStore, usePrefsStore } from '../../stores/storeHooks';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { createStylesHook } from '../../theme/themeHooks';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { NotificationBlocker } from './useReminderBlocker';

const NOTICES = {
  permissionDenied: { message: 'Notifications are off', label: 'Open settings', role: 'link' },
  permissionRequestable: {
    message: 'Notifications need permission',
    label: 'Allow',
    role: 'button',
  },
  alertsOff: { message: 'Watchlist alerts are off', label: 'Turn on', role: 'button' },
} as const;

/** Displays `blocker` and the action that removes it. */
export function NotificationNotice({ blocker }: { blocker: NotificationBlocker }): ReactNode {
  const styles = useStyles();
  const { ensurePermission, openSettings } = usePermissionStore((state) => state);
  const updatePrefs = usePrefsStore((state) => state.updateValue);
  const { message, label, role } = NOTICES[blocker];
  const actions = {
    permissionDenied: openSettings,
    permissionRequestable: ensurePermission,
    alertsOff: () => updatePrefs((prefs) => ({ ...prefs, alertWatchlist: true })),
  };

  return (
    <View aria-live="polite" style={styles.notice}>
      <Icon name="notifications-off-outline" size={18} color="warning" />
      <Text variant="label" color="warning" style={styles.message}>
        {message}
      </Text>
      <Touchable role={role} onPress={() => void actions[blocker]()} style={styles.action}>
        <Text variant="labelStrong" isCompact>
          {label}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    backgroundColor: colors.warningTint,
    borderRadius: RADIUS.md,
  },
  message: { flex: 1, paddingLeft: SPACING.sm, paddingVertical: SPACING.sm },
  action: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
  },
}));
