import {
  TRADE_KIND_LABELS,
  TRADE_KINDS,
  TRADE_TYPE_LABELS,
  TRADE_TYPES,
  type TradeFilter,
  type TradeKind,
  type TradeType,
} from '@lotbook/core';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ChipGroup } from '../../components/ChipGroup';
import type { SelectionOption } from '../../components/SelectionProps';
import { SCREEN_PADDING } from '../../theme/metrics';

const KIND_OPTIONS: SelectionOption<TradeKind | 'ALL'>[] = [
  { value: 'ALL', label: 'All kinds' },
  ...TRADE_KINDS.map((value) => ({ value, label: TRADE_KIND_LABELS[value] })),
];
const TYPE_OPTIONS: SelectionOption<TradeType | 'ALL'>[] = [
  { value: 'ALL', label: 'All types' },
  ...TRADE_TYPES.map((value) => ({ value, label: TRADE_TYPE_LABELS[value] })),
];

interface FilterChipsProps {
  filter: TradeFilter;
  onChange: (filter: TradeFilter) => void;
}

export function FilterChips({ filter, onChange }: FilterChipsProps): ReactNode {
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <View style={styles.groups}>
        <ChipGroup
          label="Kind"
          options={KIND_OPTIONS}
          value={filter.kind ?? 'ALL'}
          onChange={(value) => onChange({ ...filter, kind: value === 'ALL' ? null : value })}
        />
        <ChipGroup
          label="Type"
          options={TYPE_OPTIONS}
          value={filter.tradeType ?? 'ALL'}
          onChange={(value) => onChange({ ...filter, tradeType: value === 'ALL' ? null : value })}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  groups: { paddingHorizontal: SCREEN_PADDING },
});
