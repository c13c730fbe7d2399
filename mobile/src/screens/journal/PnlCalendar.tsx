import { getMonthRange, listJournalDays, type IsoDate } from '@lotbook/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { MonthCalendar } from '../../components/dates/MonthCalendar';
import { useAppNavigation } from '../../navigation/routes';
import { useJournalStore, useToday } from '../../stores/storeHooks';
import { SPACING } from '../../theme/metrics';
import { PnlDay } from './PnlDay';

interface PnlCalendarProps {
  month: IsoDate;
  onMonthChange: (month: IsoDate) => void;
}

export function PnlCalendar({ month, onMonthChange }: PnlCalendarProps): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const dayIndex = useJournalStore((state) => state.dayIndex);
  const dayNotesByDate = useJournalStore((state) => state.dayNotesByDate);
  const days = listJournalDays(dayIndex, getMonthRange(month));

  return (
    <Card style={styles.card}>
      <MonthCalendar
        month={month}
        onMonthChange={onMonthChange}
        renderDay={(date) => (
          <PnlDay
            date={date}
            day={days.find((day) => day.date === date)}
            hasNote={dayNotesByDate.has(date)}
            isToday={date === today}
            onPress={() => navigation.navigate('Day', { date })}
          />
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: SPACING.sm, paddingTop: SPACING.xxs },
});
