import type { IsoDate } from '@lotbook/core';
import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useAppNavigation } from '../../navigation/routes';
import { useToastStore } from '../../stores/storeHooks';
import {
  DURATION_MS,
  FLOATING_SHADOW,
  RADIUS,
  SCREEN_PADDING,
  TAB_BAR_HEIGHT,
} from '../../theme/metrics';
import { createStylesHook } from '../../theme/themeHooks';
import { useFontScale } from '../../theme/useFontScale';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { useBottomInset } from '../useBottomInset';

const BUTTON_SIZE = 56;
/** The height of a two-line toast and a gap. */
const TOAST_CLEARANCE = 64;

/** The bottom padding with which content scrolls clear of the button. */
export const ADD_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * SCREEN_PADDING;

/** The floating button that opens the trade editor, with `date` prefilled. */
export function AddTradeButton({ date }: { date?: IsoDate }): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const fontScale = useFontScale();
  const bottom = useBottomInset() + SCREEN_PADDING;
  const hasBottomToast = useToastStore(({ toast }) => toast !== null && toast.isError !== true);
  // A toast keeps its position on a screen without the tab bar.
  const toastOffset = use(TabBarLayoutContext) === undefined ? TAB_BAR_HEIGHT : 0;
  const translateY = hasBottomToast ? -(toastOffset + TOAST_CLEARANCE * fontScale) : 0;
  const motionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(translateY, { duration: DURATION_MS.normal }) }],
  }));

  return (
    <Animated.View style={[styles.anchor, { bottom }, motionStyle]}>
      <Touchable
        aria-label="Add trade"
        onPress={() => navigation.navigate('TradeEditor', { date })}
        style={styles.button}
      >
        <Icon name="add" size={28} color="textInverse" />
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  anchor: { position: 'absolute', right: SCREEN_PADDING },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceInverse,
    borderRadius: RADIUS.pill,
    boxShadow: FLOATING_SHADOW,
  },
}));
