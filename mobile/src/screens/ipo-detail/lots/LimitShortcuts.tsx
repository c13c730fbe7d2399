import type { CategoryLimit } from '@lotbook/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { SPACING } from '../../../theme/metrics';

const MAX_CHIPS_PER_ROW = 3;

interface LimitShortcutsProps {
  limits: readonly CategoryLimit[];
  onSelect: (lotCount: number) => void;
}

/** Balances the rows, because plain wrapping leaves a single chip on the last one. */
function splitIntoRows(limits: readonly CategoryLimit[]): (readonly CategoryLimit[])[] {
  if (limits.length <= MAX_CHIPS_PER_ROW) return [limits];
  const splitIndex = Math.floor(limits.length / 2);
  return [limits.slice(0, splitIndex), limits.slice(splitIndex)];
}

export function LimitShortcuts({ limits, onSelect }: LimitShortcutsProps): ReactNode {
  return (
    <View style={styles.shortcuts}>
      {splitIntoRows(limits).map((row, index) => (
        <View key={index} style={styles.row}>
          {row.map(({ label, lotCount }) => (
            <Chip key={label} label={label} onPress={() => onSelect(lotCount)} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Offsets the chips' touch padding, and enough of the card's to fit three on a small phone.
  shortcuts: { marginVertical: -SPACING.xs, marginHorizontal: -SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 6 },
});
