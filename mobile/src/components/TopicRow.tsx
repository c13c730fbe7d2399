import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { useHasLargeText } from '../theme/useHasLargeText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface TopicRowProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  text: string;
}

/** An icon tile beside a title and its explanation. `children` follow at the end of the row. */
export function TopicRow({ icon, tone, title, text, children }: TopicRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.row}>
      {!hasLargeText && (
        <View style={styles.tile}>
          <IconTile icon={icon} tone={tone} />
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text color="textSecondary">{text}</Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  tile: { alignSelf: 'flex-start', paddingVertical: SPACING.xxs },
  texts: { flex: 1, gap: SPACING.xxs },
});
