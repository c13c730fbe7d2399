import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToastStore } from '../stores/storeHooks';
import {
  DURATION_MS,
  FLOATING_SHADOW,
  RADIUS,
  SCREEN_PADDING,
  SPACING,
  TAB_BAR_HEIGHT,
  TOUCH_TARGET_SIZE,
} from '../theme/metrics';
import { createStylesHook } from '../theme/themeHooks';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DISPLAY_DURATION_MS = { notice: 3000, actionable: 8000 };

/** Shows the current toast above the tab bar or the keyboard. An error appears at the top. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const toast = useToastStore((state) => state.toast);
  const dismissToast = useToastStore((state) => state.dismissToast);

  useEffect(() => {
    if (toast === null) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const isActionable = toast.isError === true || toast.action !== undefined;
    const timeoutId = setTimeout(
      dismissToast,
      DISPLAY_DURATION_MS[isActionable ? 'actionable' : 'notice'],
    );
    return () => clearTimeout(timeoutId);
  }, [toast, dismissToast]);

  if (toast === null) return null;
  const { message, action, isError = false } = toast;
  const textColor = isError ? 'negative' : 'textInverse';
  const placement = isError
    ? [styles.error, { top: insets.top + SPACING.sm }]
    : { bottom: Math.max(insets.bottom + TAB_BAR_HEIGHT, keyboardHeight) + SPACING.md };

  function runAction(): void {
    dismissToast();
    action?.onPress();
  }

  return (
    <Animated.View
      role="alert"
      testID="toast"
      entering={FadeIn.duration(DURATION_MS.normal)}
      style={[styles.toast, placement]}
    >
      <Text variant="label" color={textColor} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={runAction} style={styles.action}>
          <Text variant="bodyStrong" color={isError ? 'textPrimary' : 'primaryInverse'}>
            {action.label}
          </Text>
        </Touchable>
      )}
      <IconButton
        icon="close"
        label="Dismiss"
        variant="plain"
        color={textColor}
        onPress={dismissToast}
      />
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    position: 'absolute',
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xxs,
    backgroundColor: colors.surfaceInverse,
    borderRadius: RADIUS.card,
    boxShadow: FLOATING_SHADOW,
  },
  error: { backgroundColor: colors.negativeTint, borderWidth: 1, borderColor: colors.negative },
  message: { flex: 1, paddingLeft: SPACING.lg, paddingVertical: SPACING.sm },
  action: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.sm },
}));
