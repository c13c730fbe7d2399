import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import type { Tone } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';

interface NoticeCardProps {
  icon: IconName;
  title: string;
  hint: string;
  tone?: Tone;
}

/** Replaces a section's content, and says what is awaited or why there is none. */
export function NoticeCard({ icon, title, hint, tone = 'neutral' }: NoticeCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  text: { flex: 1, justifyContent: 'center', gap: SPACING.xxs },
});
