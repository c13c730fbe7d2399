import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES, type Tone } from '../theme/colors';
import { RADIUS } from '../theme/metrics';
import { useColors } from '../theme/themeHooks';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: 'regular' | 'large';
}

const ICON_SIZES = { regular: 20, large: 32 };

export function IconTile({ icon, tone = 'primary', size = 'regular' }: IconTileProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.tile, styles[size], { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={ICON_SIZES[size]} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  regular: { width: 40, height: 40, borderRadius: RADIUS.md },
  large: { width: 72, height: 72, borderRadius: RADIUS.sheet },
});
