import {
  addDaysToDate,
  formatDateRange,
  getWeekRange,
  isDateInRange,
  listCalendarDays,
  type IsoDate,
} from '@lotbook/core';
import { useMemo, useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { FeedGuard } from '../../components/ipo/FeedGuard';
import { FeedRefreshControl } from '../../components/ipo/FeedRefreshControl';
import { OfflineBanner } from '../../components/ipo/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { TabHeader } from '../../components/TabHeader';
import { useFeedStore, useToday } from '../../stores/storeHooks';
import { TodayButton } from './TodayButton';
import { WeekAgenda } from './WeekAgenda';
import { WeekStrip } from './WeekStrip';

export function CalendarScreen(): ReactNode {
  const today = useToday();
  const ipos = useFeedStore((state) => state.feed?.ipos);
  // Null follows `today` across midnight.
  const [pickedDate, setPickedDate] = useState<IsoDate | null>(null);
  const selectedDate = pickedDate ?? today;
  const week = useMemo(() => getWeekRange(selectedDate), [selectedDate]);
  const days = useMemo(() => listCalendarDays(ipos ?? [], week), [ipos, week]);
  const eventDays = days.filter((day) => day.events.length > 0);

  function showWeekOf(date: IsoDate): void {
    const targetWeek = getWeekRange(date);
    setPickedDate(isDateInRange(today, targetWeek) ? null : targetWeek.startDate);
  }

  const showPreviousWeek = (): void => showWeekOf(addDaysToDate(week.startDate, -1));
  const showNextWeek = (): void => showWeekOf(addDaysToDate(week.endDate, 1));
  const showToday = (): void => setPickedDate(null);
  const isCurrentWeek = isDateInRange(today, week);

  return (
    <Screen>
      <TabHeader title="Calendar" subtitle={formatDateRange(week)}>
        <IconButton icon="chevron-back" label="Previous week" onPress={showPreviousWeek} />
        <IconButton icon="chevron-forward" label="Next week" onPress={showNextWeek} />
      </TabHeader>
      <WeekStrip days={days} selectedDate={selectedDate} onSelect={setPickedDate} />
      <OfflineBanner />
      <FeedGuard>
        {() =>
          eventDays.length > 0 ? (
            <>
              <WeekAgenda key={week.startDate} days={eventDays} selectedDate={selectedDate} />
              {!isCurrentWeek && <TodayButton onPress={showToday} />}
            </>
          ) : (
            <ScrollContent refreshControl={<FeedRefreshControl />}>
              <EmptyState
                icon="calendar-clear-outline"
                title="No IPO events this week"
                hint="Openings, closings, allotments and listings appear here once their dates are announced."
              >
                {isCurrentWeek ? (
                  <Button label="See next week" onPress={showNextWeek} />
                ) : (
                  <Button label="Back to today" onPress={showToday} />
                )}
              </EmptyState>
            </ScrollContent>
          )
        }
      </FeedGuard>
    </Screen>
  );
}
