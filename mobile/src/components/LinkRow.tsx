import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface LinkRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  /** Short text before the chevron. */
  detail?: string;
  /** Marks a row that leaves the app. */
  isExternal?: boolean;
  onPress: () => void;
}

export function LinkRow({
  icon,
  title,
  subtitle,
  detail,
  isExternal = false,
  onPress,
}: LinkRowProps): ReactNode {
  return (
    <Touchable role={isExternal ? 'link' : 'button'} onPress={onPress} style={styles.row}>
      <Icon name={icon} />
      <View style={styles.titles}>
        <Text variant="bodyMedium">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {detail !== undefined && (
        <Text variant="caption" color="textMuted" isCompact>
          {detail}
        </Text>
      )}
      <Icon name={isExternal ? 'open-outline' : 'chevron-forward'} size={16} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  titles: { flex: 1 },
});
