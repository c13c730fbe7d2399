import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import type { ColorToken } from '../../../theme/colors';
import { SPACING } from '../../../theme/metrics';
import { useFontScale } from '../../../theme/useFontScale';

const ICON_SIZE = 16;

interface BulletListProps {
  title?: string;
  items: readonly string[];
  icon: IconName;
  iconColor: ColorToken;
}

export function BulletList({ title, items, icon, iconColor }: BulletListProps): ReactNode {
  const fontScale = useFontScale();
  if (items.length === 0) return null;
  return (
    <View style={styles.list}>
      {title !== undefined && (
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
      )}
      {items.map((item, index) => (
        <View key={index} style={styles.item}>
          <View style={styles.bullet}>
            <Icon name={icon} size={ICON_SIZE * fontScale} color={iconColor} />
          </View>
          <Text color="textSecondary" style={styles.text}>
            {item}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  item: { flexDirection: 'row', gap: SPACING.sm },
  bullet: { paddingTop: SPACING.xxs },
  text: { flex: 1 },
});
