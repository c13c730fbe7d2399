import { useCallback, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { SCREEN_PADDING, SPACING } from '../theme/metrics';
import { ScreenFooter } from './ScreenFooter';
import { ScrollToViewContext } from './ScrollToViewContext';
import { useBottomInset } from './useBottomInset';

/** Keeps the rest of the focused field and its error message above the keyboard. */
const CARET_CLEARANCE = 56;

interface ScrollContentProps extends PropsWithChildren {
  /** Stays at the bottom of the screen, and above the keyboard while that is open. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  refreshControl?: ScrollViewProps['refreshControl'];
}

/** The scrolling body of a screen. It keeps the focused field and `footer` clear of the keyboard. */
export function ScrollContent({
  footer,
  contentStyle,
  refreshControl,
  children,
}: ScrollContentProps): ReactNode {
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const hasFooter = Boolean(footer);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  const scrollToView = useCallback((view: View) => {
    if (contentRef.current === null) return;
    view.measureLayout(contentRef.current, (_x, y) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(0, y - SCREEN_PADDING) });
    });
  }, []);

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={CARET_CLEARANCE + (hasFooter ? footerHeight : 0)}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        style={styles.scrollView}
        contentContainerStyle={[styles.container, { paddingBottom: hasFooter ? 0 : bottomInset }]}
      >
        <View ref={contentRef} style={[styles.content, contentStyle]}>
          <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
        </View>
      </KeyboardAwareScrollView>
      {hasFooter && <ScreenFooter onHeightChange={setFooterHeight}>{footer}</ScreenFooter>}
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.xl,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xl,
  },
});
