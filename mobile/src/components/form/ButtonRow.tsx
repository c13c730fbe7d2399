import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { useHasLargeText } from '../../theme/useHasLargeText';

/** Sets buttons side by side at equal widths, or at the widths of their labels with large text. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  const cellStyle = useHasLargeText() ? styles.fittedCell : styles.equalCell;
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (button) => button !== null && <View style={cellStyle}>{button}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  equalCell: { flex: 1 },
  fittedCell: { flexGrow: 1 },
});
