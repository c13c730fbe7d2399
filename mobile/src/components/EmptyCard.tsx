import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyCardProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  hint: string;
  tone?: Tone;
}

/** The empty state of one section, short enough to read above the keyboard. `children` are its buttons. */
export function EmptyCard({
  icon,
  title,
  hint,
  tone = 'neutral',
  children,
}: EmptyCardProps): ReactNode {
  return (
    <Card>
      <View style={styles.message}>
        <IconTile icon={icon} tone={tone} />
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
  message: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, justifyContent: 'center', gap: SPACING.xxs },
});
