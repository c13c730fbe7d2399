import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { SCREEN_PADDING, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/themeHooks';
import { useBottomInset } from './useBottomInset';

interface ScreenFooterProps extends PropsWithChildren {
  /** Reports the height that the footer has above the keyboard, without the bottom inset. */
  onHeightChange?: (height: number) => void;
}

/** Stays at the bottom of the screen, and above the keyboard while that is open. */
export function ScreenFooter({ onHeightChange, children }: ScreenFooterProps): ReactNode {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    <KeyboardStickyView
      offset={{ opened: bottomInset }}
      style={[styles.footer, { paddingBottom: bottomInset }]}
    >
      <View
        onLayout={(event) => onHeightChange?.(event.nativeEvent.layout.height)}
        style={styles.content}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook((colors) => ({
  footer: {
    backgroundColor: colors.surfaceBase,
    borderTopWidth: 1,
    borderColor: colors.borderSubtle,
  },
  content: { gap: SPACING.sm, paddingHorizontal: SCREEN_PADDING, paddingVertical: SPACING.md },
}));
