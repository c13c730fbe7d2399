import { getInitials } from '@lotbook/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '../../theme/metrics';
import { createStylesHook } from '../../theme/themeHooks';
import { Text } from '../Text';

interface MonogramProps {
  name: string;
  size?: 'regular' | 'large';
}

export function Monogram({ name, size = 'regular' }: MonogramProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.tile, styles[size]]}>
      <Text variant={size === 'large' ? 'heading' : 'bodyStrong'} color="textSecondary" isCompact>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surfaceRaised },
  regular: { width: 40, height: 40, borderRadius: RADIUS.md },
  large: { width: 52, height: 52, borderRadius: RADIUS.card },
}));
