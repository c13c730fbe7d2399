import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '../theme/metrics';
import { createStylesHook } from '../theme/themeHooks';
import { Text } from './Text';

/** An outlined label for a fixed attribute, such as the board or "Unofficial". */
export function Tag({ label }: { label: string }): ReactNode {
  return (
    <View style={useStyles().tag}>
      <Text variant="micro" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tag: {
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: RADIUS.sm,
  },
}));
