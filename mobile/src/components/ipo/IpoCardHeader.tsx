import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { useHasLargeText } from '../../theme/useHasLargeText';
import { Text } from '../Text';
import { Monogram } from './Monogram';

/** The monogram and name above `children`. It leaves room for a button in the card's corner. */
export function IpoCardHeader({ name, children }: PropsWithChildren<{ name: string }>): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.header}>
      {!hasLargeText && <Monogram name={name} />}
      <View style={styles.titles}>
        <Text variant="heading" style={styles.name}>
          {name}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: SPACING.md, paddingRight: SPACING.xl },
  titles: { flex: 1, gap: SPACING.xxs },
  name: { paddingRight: SPACING.xs },
});
