import {
  formatDateRange,
  listTradesForExport,
  resolveRange,
  summarizeRange,
  type RangeSelection,
} from '@lotbook/core';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CalendarField } from '../../components/dates/CalendarField';
import { EmptyState } from '../../components/EmptyState';
import { RangePresetChips } from '../../components/journal/RangePresetChips';
import { RangeSheet } from '../../components/journal/RangeSheet';
import { ScrollContent } from '../../components/ScrollContent';
import { useJournalStore, useToday } from '../../stores/storeHooks';
import { SPACING } from '../../theme/metrics';
import { FilePreview } from './FilePreview';
import { ShareCsvButton } from './ShareCsvButton';

export function ExportForm(): ReactNode {
  const today = useToday();
  const dayIndex = useJournalStore((state) => state.dayIndex);
  const [selection, setSelection] = useState<RangeSelection>('ALL_TIME');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const range = useMemo(
    () => resolveRange(selection, today, dayIndex),
    [selection, today, dayIndex],
  );
  const trades = useMemo(() => listTradesForExport(dayIndex, range), [dayIndex, range]);
  const hasTrades = trades.length > 0;

  return (
    <ScrollContent footer={hasTrades && <ShareCsvButton trades={trades} range={range} />}>
      <View style={styles.range}>
        <CalendarField
          label="Date range"
          valueText={formatDateRange(range)}
          isFocused={isSheetOpen}
          onPress={() => setIsSheetOpen(true)}
        />
        <RangePresetChips selection={selection} onSelect={setSelection} />
      </View>
      {hasTrades ? (
        <FilePreview rowCount={trades.length} summary={summarizeRange(dayIndex, range)} />
      ) : (
        <EmptyState
          icon="document-outline"
          title="Nothing to export"
          hint="No trade falls in these dates. Choose a wider range."
        />
      )}
      <RangeSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        selection={selection}
        range={range}
        onSelect={setSelection}
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  range: { gap: SPACING.sm },
});
