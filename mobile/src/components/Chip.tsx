import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useServices } from '../services/ServicesContext';
import { DURATION_MS, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { createStylesHook } from '../theme/themeHooks';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip one choice of a group. Without it the chip is a button. */
  isSelected?: boolean;
  accessibilityLabel?: string;
}

export function Chip({ label, onPress, isSelected, accessibilityLabel }: ChipProps): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices();
  const selectionStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isSelected ? 1 : 0, { duration: DURATION_MS.fast }),
  }));

  function activateChip(): void {
    haptics.playSelection();
    onPress();
  }

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={activateChip}
      style={styles.touchTarget}
    >
      <View style={styles.chip}>
        <Animated.View style={[styles.selection, selectionStyle]} />
        <Text variant="label" color={isSelected ? 'textInverse' : 'textSecondary'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  touchTarget: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
  chip: {
    minWidth: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: 7,
    backgroundColor: colors.surfaceInset,
    borderWidth: 1,
    borderColor: colors.borderSubtle,
    borderRadius: RADIUS.pill,
  },
  selection: {
    position: 'absolute',
    inset: -1,
    backgroundColor: colors.surfaceInverse,
    borderRadius: RADIUS.pill,
  },
}));
