import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RangeSheet } from '../../components/journal/RangeSheet';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SCREEN_PADDING, SPACING } from '../../theme/metrics';
import type { JournalRange } from './useJournalRange';

const SEGMENT_OPTIONS = [
  { value: 'TODAY', label: 'Today' },
  { value: 'WEEK', label: 'Week' },
  { value: 'MONTH', label: 'Month' },
  { value: 'CUSTOM', label: 'Custom' },
] as const;

interface RangeSelectorProps extends Pick<JournalRange, 'selection' | 'range'> {
  onSelect: JournalRange['selectRange'];
}

export function RangeSelector({ selection, range, onSelect }: RangeSelectorProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const segment = SEGMENT_OPTIONS.find(({ value }) => value === selection)?.value ?? 'CUSTOM';

  return (
    <View style={styles.container}>
      <SegmentedControl
        label="Range"
        options={SEGMENT_OPTIONS}
        value={segment}
        onChange={(value) => (value === 'CUSTOM' ? setIsSheetOpen(true) : onSelect(value))}
      />
      <RangeSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        selection={selection}
        range={range}
        onSelect={onSelect}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
