import {
  BottomSheetBackdrop,
  BottomSheetModalProvider,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

const BackdropCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Hosts the sheets above `children`, which TalkBack skips meanwhile: `aria-modal` is iOS-only. */
export function SheetProvider({ children }: PropsWithChildren): ReactNode {
  const [backdropCount, setBackdropCount] = useState(0);
  return (
    <BackdropCountContext value={setBackdropCount}>
      <BottomSheetModalProvider>
        <View
          collapsable={false}
          importantForAccessibility={backdropCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.screens}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </BackdropCountContext>
  );
}

export function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  const setBackdropCount = use(BackdropCountContext);
  useEffect(() => {
    setBackdropCount?.((count) => count + 1);
    return () => setBackdropCount?.((count) => count - 1);
  }, [setBackdropCount]);

  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel="Close sheet"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
    />
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
