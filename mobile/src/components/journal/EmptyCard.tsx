import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Text } from '../Text';

interface EmptyCardProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  hint: string;
}

/** The empty state of one section, short enough to read above the keyboard. `children` are its buttons. */
export function EmptyCard({ icon, title, hint, children }: EmptyCardProps): ReactNode {
  return (
    <Card>
      <View style={styles.message}>
        <IconTile icon={icon} tone="neutral" />
        <View style={styles.text}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="textMuted">
            {hint}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: SPACING.xxs },
});
