import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToastStore } from '../stores/storeHooks';
import { DURATION_MS, RADIUS, SCREEN_PADDING, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/themeHooks';
import { SheetBackdrop } from './SheetProvider';
import { Text } from './Text';

const ANIMATION_CONFIG = { duration: DURATION_MS.slow };

interface SheetProps extends PropsWithChildren {
  isOpen: boolean;
  /** Called when the user dismisses the sheet by drag, backdrop or Android's back button. */
  onClose: () => void;
  title: string;
  subtitle?: string;
}

function DragHandle(): ReactNode {
  return <View style={useStyles().dragHandle} />;
}

/** A bottom sheet sized to its content, which renders at the app's root, outside the screen's contexts. */
export function Sheet({ isOpen, onClose, title, subtitle, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dismissToast = useToastStore((state) => state.dismissToast);
  const modalRef = useRef<BottomSheetModal>(null);
  // Dismissing a modal that is not presented blocks its next presentation.
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (isOpen === isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    if (isOpen) {
      Keyboard.dismiss();
      dismissToast();
      modalRef.current?.present();
    } else {
      modalRef.current?.dismiss();
    }
  }, [isOpen, dismissToast]);

  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, onClose]);

  function reportDismissal(): void {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={SheetBackdrop}
      backgroundComponent={null}
      handleComponent={DragHandle}
      onDismiss={reportDismissal}
      style={styles.sheet}
      topInset={insets.top + SPACING.xl}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          <View>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text variant="caption" color="textMuted">
                {subtitle}
              </Text>
            )}
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStylesHook((colors) => ({
  sheet: {
    backgroundColor: colors.surfaceBase,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    boxShadow: `0 -1px 0 ${colors.borderStrong}`,
  },
  dragHandle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACING.sm,
    marginBottom: SPACING.lg,
    backgroundColor: colors.borderStrong,
    borderRadius: RADIUS.pill,
  },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_PADDING },
}));
