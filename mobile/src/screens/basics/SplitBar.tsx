import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/themeHooks';

interface Segment {
  label: string;
  value: string;
  /** The segment's width relative to the others. */
  weight: number;
  isHighlighted?: boolean;
}

/** A whole divided into labelled parts. */
export function SplitBar({ segments }: { segments: Segment[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      {segments.map(({ label, value, weight, isHighlighted }) => (
        <View key={label} accessible style={[styles.segment, { flex: weight }]}>
          <View style={[styles.block, isHighlighted && styles.highlightedBlock]}>
            <Text
              variant="figureLabel"
              color={isHighlighted ? 'textInverse' : 'textSecondary'}
              isCompact
            >
              {value}
            </Text>
          </View>
          <Text variant="caption" color="textMuted" align="center" isCompact>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { flexDirection: 'row', gap: SPACING.xs, paddingTop: SPACING.xs },
  segment: { gap: SPACING.xs },
  block: {
    alignItems: 'center',
    paddingVertical: SPACING.md,
    backgroundColor: colors.surfaceRaised,
    borderRadius: RADIUS.sm,
  },
  highlightedBlock: { backgroundColor: colors.primary },
}));
