import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { useFontScale } from '../../theme/useFontScale';
import { Text } from '../Text';

/** The width that a date needs at the default text scale. */
const MIN_FIELD_WIDTH = 132;

/** Sets fields side by side, and stacks them when large text leaves too little room. */
export function FieldRow({ hint, children }: PropsWithChildren<{ hint?: string }>): ReactNode {
  const cellStyle = [styles.cell, { flexBasis: MIN_FIELD_WIDTH * useFontScale() }];
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {Children.map(
          children,
          (field) => field !== null && <View style={cellStyle}>{field}</View>,
        )}
      </View>
      {hint !== undefined && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});
