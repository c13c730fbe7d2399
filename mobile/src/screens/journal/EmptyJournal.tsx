import { searchDayNotes, type IsoDate } from '@lotbook/core';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/routes';
import { useJournalStore, useToday } from '../../stores/storeHooks';
import { SCREEN_PADDING, SPACING } from '../../theme/metrics';
import { CorruptRecordsBanner } from './CorruptRecordsBanner';
import { JournalList } from './JournalList';
import { PnlCalendar } from './PnlCalendar';

/** The journal without trades. It keeps the calendar, because a day note needs no trade. */
export function EmptyJournal(): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const [browsedMonth, setBrowsedMonth] = useState<IsoDate | null>(null);
  const dayNotesByDate = useJournalStore((state) => state.dayNotesByDate);
  const dayNotes = useMemo(() => searchDayNotes(dayNotesByDate.values(), ''), [dayNotesByDate]);

  const overview = (
    <View style={styles.overview}>
      <CorruptRecordsBanner />
      <EmptyState
        icon="stats-chart-outline"
        title="Log your first trade"
        hint="Add an IPO allotment or a stock trade to see your net P&L after brokerage, STT and taxes."
      >
        <Button
          label="Add trade"
          icon="add"
          onPress={() => navigation.navigate('TradeEditor', {})}
        />
        <Button
          label="Import tradebook"
          icon="download-outline"
          variant="secondary"
          onPress={() => navigation.navigate('TradebookImport')}
        />
      </EmptyState>
      <Section
        title="Day notes"
        accessory={
          <Text variant="caption" color="textMuted">
            Tap a day to write one
          </Text>
        }
      >
        <PnlCalendar month={browsedMonth ?? today} onMonthChange={setBrowsedMonth} />
      </Section>
    </View>
  );
  return <JournalList overview={overview} entries={dayNotes} />;
}

const styles = StyleSheet.create({
  overview: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.md },
});
