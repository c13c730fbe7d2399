import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { useColors } from '../theme/themeHooks';
import { Text } from './Text';

interface SwitchRowProps {
  title: string;
  subtitle: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  title,
  subtitle,
  isOn,
  onChange,
  isDisabled = false,
}: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.row}>
      <View style={styles.titles}>
        <Text variant="bodyStrong" color={isDisabled ? 'textMuted' : 'textPrimary'}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {subtitle}
        </Text>
      </View>
      <Switch
        // `Switch` ignores `aria-label` on both platforms.
        accessibilityLabel={title}
        value={isOn}
        onValueChange={onChange}
        disabled={isDisabled}
        hitSlop={SPACING.sm}
        thumbColor={colors.switchThumb}
        trackColor={{ false: colors.borderStrong, true: colors.primary }}
        ios_backgroundColor={colors.borderStrong}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  titles: { flex: 1 },
});
