import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES, type Tone } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/metrics';
import { useColors } from '../theme/themeHooks';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone: Tone;
}

/** A tinted pill for a state, such as "Closes today". */
export function Badge({ label, tone }: BadgeProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Text variant="captionStrong" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: SPACING.xs, borderRadius: RADIUS.pill },
});
