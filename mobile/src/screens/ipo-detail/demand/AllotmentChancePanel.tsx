import { formatAllotmentChance, getCategoryLabel, listAllotmentChances } from '@lotbook/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../theme/metrics';
import type { DetailProps } from '../DetailProps';

export function AllotmentChancePanel({ ipo, status }: DetailProps): ReactNode {
  const chances = listAllotmentChances(ipo);
  if (chances.length === 0) return null;
  return (
    <Card variant="inset" style={styles.panel}>
      <Text variant="caption" color="textMuted">
        {status === 'ONGOING' ? 'Allotment chance so far' : 'Allotment chance'}
      </Text>
      {chances.map(({ category, bidsPerAllotment }) => (
        <View key={category} accessible style={styles.row}>
          <Text variant="label" color="textSecondary">
            {getCategoryLabel(ipo, category)}
          </Text>
          <Text variant="labelStrong" align="right" style={styles.chance}>
            {formatAllotmentChance(bidsPerAllotment)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 6 },
  row: { flexDirection: 'row', gap: SPACING.xs },
  chance: { flex: 1 },
});
