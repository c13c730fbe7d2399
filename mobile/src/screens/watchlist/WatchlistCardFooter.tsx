import { formatNextReminder, listActiveReminders, type Ipo, type WatchItem } from '@lotbook/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { useReminderBlocker } from '../../components/reminders/useReminderBlocker';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../navigation/routes';
import { useTimeSelector, useToday } from '../../stores/storeHooks';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { createStylesHook } from '../../theme/themeHooks';

/** The next reminder, and "Log trade". */
export function WatchlistCardFooter({ item, ipo }: { item: WatchItem; ipo: Ipo }): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const today = useToday();
  const { hasReminders, nextReminderText } = useTimeSelector((nowMs) => {
    const timings = listActiveReminders(item, ipo, nowMs);
    return {
      hasReminders: timings.length > 0,
      nextReminderText: formatNextReminder(timings, today),
    };
  });
  const isPaused = useReminderBlocker() !== null && hasReminders;

  return (
    <View style={styles.footer}>
      <Text
        variant="caption"
        color={hasReminders ? 'textSecondary' : 'textMuted'}
        style={styles.nextReminder}
      >
        {isPaused ? 'Reminders paused' : nextReminderText}
      </Text>
      <Touchable
        aria-label={`Log trade for ${ipo.name}`}
        onPress={() => navigation.navigate('TradeEditor', { ipoId: ipo.id })}
        style={styles.action}
      >
        <Icon name="add" size={16} color="primary" />
        <Text variant="labelStrong" color="primary">
          Log trade
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    borderTopWidth: 1,
    borderColor: colors.borderSubtle,
  },
  nextReminder: { flex: 1, paddingVertical: SPACING.sm },
  action: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.lg,
  },
}));
