import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorToken } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { Text } from './Text';

export interface StatProps {
  label: string;
  value: string;
  color?: ColorToken;
  align?: 'left' | 'right';
  style?: StyleProp<ViewStyle>;
}

/** A caption above a figure. */
export function Stat({ label, value, color, align, style }: StatProps): ReactNode {
  return (
    <View style={[styles.stat, style]}>
      <Text variant="caption" color="textMuted" align={align}>
        {label}
      </Text>
      <Text variant="figure" color={color} align={align}>
        {value}
      </Text>
    </View>
  );
}

/** Spreads stats across the width, and wraps them on a narrow screen or with large text. */
export function StatRow({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  stat: { gap: SPACING.xxs },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.sm },
});
