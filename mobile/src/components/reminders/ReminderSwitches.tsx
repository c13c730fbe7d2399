import {
  formatReminderTiming,
  getReminderTiming,
  IPO_EVENT_TYPES,
  isReminderAvailable,
  listEnabledEventTypes,
  REMINDER_LABELS,
  type Ipo,
} from '@lotbook/core';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { useNowMs, useToday, useWatchItem } from '../../stores/storeHooks';
import { useWatchlistActions } from '../../stores/useWatchlistActions';
import { Divider } from '../Divider';
import { NotificationSwitchRow } from './NotificationSwitchRow';

/** One switch for each of the four reminders, with the time at which it fires. */
export function ReminderSwitches({ ipo }: { ipo: Ipo }): ReactNode {
  const { notifier } = useServices();
  const nowMs = useNowMs();
  const today = useToday();
  const watchItem = useWatchItem(ipo.id);
  const { saveReminderSetting } = useWatchlistActions();
  const enabledEventTypes = watchItem ? listEnabledEventTypes(watchItem) : [];

  return (
    <View>
      {IPO_EVENT_TYPES.map((eventType, index) => {
        const timing = getReminderTiming(ipo, eventType, nowMs);
        const isAvailable = isReminderAvailable(timing);
        return (
          <Fragment key={eventType}>
            {index > 0 && <Divider />}
            <NotificationSwitchRow
              title={REMINDER_LABELS[eventType]}
              subtitle={formatReminderTiming(timing, today, notifier.isDeliveryExact)}
              isOn={isAvailable && enabledEventTypes.includes(eventType)}
              isDisabled={!isAvailable}
              onSave={(isEnabled) => saveReminderSetting({ ipo, eventType, isEnabled })}
            />
          </Fragment>
        );
      })}
    </View>
  );
}
