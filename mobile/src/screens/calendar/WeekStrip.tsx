import {
  formatCount,
  formatDate,
  IPO_EVENT_TYPES,
  type CalendarDay,
  type IsoDate,
} from '@lotbook/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TabList } from '../../components/TabList';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useToday } from '../../stores/storeHooks';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/themeHooks';
import { EVENT_STYLES } from './eventStyles';

interface WeekStripProps {
  days: readonly CalendarDay[];
  selectedDate: IsoDate;
  onSelect: (date: IsoDate) => void;
}

/** Seven day buttons, each with a dot for every type of event on that day. */
export function WeekStrip({ days, selectedDate, onSelect }: WeekStripProps): ReactNode {
  const styles = useStyles();
  const today = useToday();
  return (
    <TabList aria-label="Days" style={styles.strip}>
      {days.map(({ date, events }) => {
        const isSelected = date === selectedDate;
        const eventTypes = IPO_EVENT_TYPES.filter((type) =>
          events.some(({ eventType }) => eventType === type),
        );
        return (
          <Touchable
            key={date}
            role="tab"
            aria-selected={isSelected}
            aria-label={`${formatDate(date, 'weekdayDayMonth')}, ${formatCount(events.length, 'event')}`}
            onPress={() => onSelect(date)}
            style={[styles.day, isSelected && styles.selectedDay]}
          >
            <Text variant="caption" color="textMuted" isCompact>
              {formatDate(date, 'weekday')}
            </Text>
            <Text
              variant="figureMedium"
              color={date === today ? 'primary' : 'textPrimary'}
              isCompact
            >
              {formatDate(date, 'day')}
            </Text>
            <View style={styles.dots}>
              {eventTypes.map((type) => (
                <View key={type} style={[styles.dot, styles[EVENT_STYLES[type].tone]]} />
              ))}
            </View>
          </Touchable>
        );
      })}
    </TabList>
  );
}

const useStyles = createStylesHook((colors) => ({
  strip: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
    borderBottomWidth: 1,
    borderColor: colors.borderSubtle,
  },
  day: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.background,
    borderRadius: RADIUS.card,
  },
  selectedDay: { backgroundColor: colors.primaryTint },
  dots: { height: 5, flexDirection: 'row', gap: 3 },
  dot: { width: 5, borderRadius: RADIUS.pill },
  primary: { backgroundColor: colors.primary },
  warning: { backgroundColor: colors.warning },
}));
