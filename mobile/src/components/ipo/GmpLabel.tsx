import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { Tag } from '../Tag';
import { Text } from '../Text';

export function GmpLabel(): ReactNode {
  return (
    <View style={styles.label}>
      <Text variant="caption" color="textMuted">
        GMP
      </Text>
      <Tag label="Unofficial" />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.xs },
});
