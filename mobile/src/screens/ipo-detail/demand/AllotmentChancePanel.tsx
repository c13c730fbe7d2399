import { formatAllotmentChances } from '@lotbook/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../theme/metrics';
import type { DetailProps } from '../DetailProps';

export function AllotmentChancePanel({ ipo, status }: DetailProps): ReactNode {
  const rows = formatAllotmentChances(ipo);
  if (rows.length === 0) return null;
  return (
    <Card variant="inset" style={styles.panel}>
      <Text variant="caption" color="textMuted">
        {status === 'ONGOING' ? 'Allotment chance so far' : 'Allotment chance'}
      </Text>
      {rows.map(({ label, chance }) => (
        <View key={label} accessible style={styles.row}>
          <Text variant="label" color="textSecondary">
            {label}
          </Text>
          <Text variant="labelStrong">{chance}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 6 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
