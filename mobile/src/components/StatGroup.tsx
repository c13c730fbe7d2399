import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { useHasLargeText } from '../theme/useHasLargeText';
import { Stat, StatRow, type StatProps } from './Stat';
import { Text } from './Text';

/** Stats side by side. With large text each takes a line, and `align` and `style` do not apply. */
export function StatGroup({ stats }: { stats: readonly StatProps[] }): ReactNode {
  const hasLargeText = useHasLargeText();
  if (!hasLargeText) {
    return (
      <StatRow>
        {stats.map((stat) => (
          <Stat key={stat.label} {...stat} />
        ))}
      </StatRow>
    );
  }
  return (
    <View style={styles.lines}>
      {stats.map(({ label, value, color }) => (
        <View key={label} style={styles.line}>
          <Text variant="caption" color="textMuted" style={styles.label}>
            {label}
          </Text>
          <Text variant="figure" color={color}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: SPACING.xxs },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
});
