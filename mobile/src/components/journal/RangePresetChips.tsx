import type { RangePreset, RangeSelection } from '@lotbook/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { Chip } from '../Chip';
import type { SelectionOption } from '../SelectionProps';

const PRESET_OPTIONS: SelectionOption<RangePreset>[] = [
  { value: 'THIS_FINANCIAL_YEAR', label: 'This FY' },
  { value: 'LAST_FINANCIAL_YEAR', label: 'Last FY' },
  { value: 'ALL_TIME', label: 'All time' },
];

interface RangePresetChipsProps {
  /** No chip is selected unless this is one of the presets. */
  selection: RangeSelection;
  onSelect: (preset: RangePreset) => void;
}

export function RangePresetChips({ selection, onSelect }: RangePresetChipsProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Preset ranges" style={styles.group}>
      {PRESET_OPTIONS.map(({ value, label }) => (
        <Chip
          key={value}
          label={label}
          isSelected={value === selection}
          onPress={() => onSelect(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
