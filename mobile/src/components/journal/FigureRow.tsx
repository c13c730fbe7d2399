import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorToken } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { Text } from '../Text';

interface FigureRowProps {
  label: string;
  value: string;
  color?: ColorToken;
}

/** A label with its figure at the other end of the line. */
export function FigureRow({ label, value, color }: FigureRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <Text color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Text variant="figure" color={color}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
});
