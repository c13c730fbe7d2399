import { formatDate } from '@lotbook/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ADD_BUTTON_CLEARANCE, AddTradeButton } from '../../components/journal/AddTradeButton';
import { JournalGuard } from '../../components/JournalGuard';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { StackHeader } from '../../components/StackHeader';
import type { RootScreenProps } from '../../navigation/routes';
import { useToday } from '../../stores/storeHooks';
import { DayNoteEditor } from './DayNoteEditor';
import { DayTrades } from './DayTrades';

export function DayScreen({ route }: RootScreenProps<'Day'>): ReactNode {
  const { date } = route.params;
  const isFuture = date > useToday();

  return (
    <Screen>
      <StackHeader title={formatDate(date, 'weekdayDayMonthYear')} />
      <JournalGuard>
        <ScrollContent key={date} contentStyle={styles.content}>
          <DayTrades date={date} isFuture={isFuture} />
          <DayNoteEditor date={date} />
        </ScrollContent>
        {!isFuture && <AddTradeButton date={date} />}
      </JournalGuard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: ADD_BUTTON_CLEARANCE },
});
