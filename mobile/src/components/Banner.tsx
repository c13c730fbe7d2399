import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES, type Tone } from '../theme/colors';
import { RADIUS, SCREEN_PADDING, SPACING } from '../theme/metrics';
import { useColors } from '../theme/themeHooks';
import { useFontScale } from '../theme/useFontScale';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ICON_SIZE = 17;

interface BannerProps {
  icon: IconName;
  message: string;
  tone: Tone;
  /** `fullWidth` spans the screen under a header; `rounded` sits among cards. */
  variant?: 'fullWidth' | 'rounded';
}

export function Banner({ icon, message, tone, variant = 'rounded' }: BannerProps): ReactNode {
  const colors = useColors();
  const fontScale = useFontScale();
  const { foreground, background } = TONES[tone];
  return (
    <View
      aria-live="polite"
      style={[styles.banner, styles[variant], { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={ICON_SIZE * fontScale} color={foreground} />
      <Text variant="label" color={foreground} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: SPACING.sm },
  fullWidth: { paddingHorizontal: SCREEN_PADDING, paddingVertical: SPACING.sm },
  rounded: { padding: SPACING.md, borderRadius: RADIUS.md },
  message: { flex: 1 },
});
