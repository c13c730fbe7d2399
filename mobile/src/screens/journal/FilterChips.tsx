import type { TradeFilter, TradeKind, TradeType } from '@lotbook/core';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ChipGroup } from '../../components/ChipGroup';
import { KIND_OPTIONS, TYPE_OPTIONS } from '../../components/journal/tradeOptions';
import { SCREEN_PADDING } from '../../theme/metrics';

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
        <ChipGroup<TradeKind | 'ALL'>
          label="Kind"
          options={[{ value: 'ALL', label: 'All kinds' }, ...KIND_OPTIONS]}
          value={filter.kind ?? 'ALL'}
          onChange={(value) => onChange({ ...filter, kind: value === 'ALL' ? null : value })}
        />
        <ChipGroup<TradeType | 'ALL'>
          label="Type"
          options={[{ value: 'ALL', label: 'All types' }, ...TYPE_OPTIONS]}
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
