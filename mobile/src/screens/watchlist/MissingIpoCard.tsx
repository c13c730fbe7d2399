import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Monogram } from '../../components/ipo/Monogram';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/metrics';

interface MissingIpoCardProps {
  name: string;
  onRemove: () => void;
}

/** A starred issue that has left the feed. */
export function MissingIpoCard({ name, onRemove }: MissingIpoCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <Monogram name={name} />
      <View accessible style={styles.titles}>
        <Text variant="heading" color="textSecondary" numberOfLines={3}>
          {name}
        </Text>
        <Text variant="caption" color="textMuted">
          No longer in the IPO list
        </Text>
      </View>
      <IconButton
        icon="trash-outline"
        label={`Unstar ${name}`}
        variant="plain"
        onPress={onRemove}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  titles: { flex: 1, gap: SPACING.xxs },
});
