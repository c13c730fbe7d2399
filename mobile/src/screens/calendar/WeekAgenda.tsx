import { formatDate, type CalendarDay, type IsoDate } from '@lotbook/core';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { FeedRefreshControl } from '../../components/ipo/FeedRefreshControl';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { useToday } from '../../stores/storeHooks';
import { SCREEN_PADDING, SPACING } from '../../theme/metrics';
import { EventRow } from './EventRow';
import { TODAY_BUTTON_CLEARANCE } from './TodayButton';

interface WeekAgendaProps {
  /** The days that have events. */
  days: readonly CalendarDay[];
  selectedDate: IsoDate;
}

/** Lists the events by day, scrolled to the first day on or after `selectedDate`. */
export function WeekAgenda({ days, selectedDate }: WeekAgendaProps): ReactNode {
  const today = useToday();
  const scrollViewRef = useRef<ScrollView>(null);
  const [offsetsByDate, setOffsetsByDate] = useState<Record<IsoDate, number>>({});
  const targetDay = days.find((day) => day.date >= selectedDate) ?? days.at(-1);
  const targetOffset = targetDay && offsetsByDate[targetDay.date];

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: targetOffset ?? 0, animated: false });
  }, [targetOffset, selectedDate]);

  function recordOffset(date: IsoDate, { nativeEvent }: LayoutChangeEvent): void {
    setOffsetsByDate((offsets) => ({ ...offsets, [date]: nativeEvent.layout.y }));
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      refreshControl={<FeedRefreshControl />}
      contentContainerStyle={styles.content}
    >
      {days.map(({ date, events }) => (
        <View key={date} onLayout={(event) => recordOffset(date, event)} style={styles.day}>
          <Text role="heading" variant="overline" color="textMuted">
            {date === today && (
              <Text variant="overline" color="primary">
                {'Today · '}
              </Text>
            )}
            {formatDate(date, 'weekdayDayMonth')}
          </Text>
          <RowGroup>
            {events.map((event) => (
              <EventRow key={`${event.ipo.id}:${event.eventType}`} {...event} />
            ))}
          </RowGroup>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING, paddingBottom: TODAY_BUTTON_CLEARANCE },
  day: { gap: SPACING.sm, paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
});
