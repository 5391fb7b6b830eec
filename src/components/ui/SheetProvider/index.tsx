import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

const SetSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/**
 * Draws the open sheets over `children`, and hides `children` from TalkBack meanwhile, because
 * Android has no equivalent of `accessibilityViewIsModal`.
 */
export function SheetProvider({ children }: PropsWithChildren): ReactNode {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SetSheetCountContext value={setSheetCount}>
      <BottomSheetModalProvider>
        <View
          // A flattened view would be created anew for each sheet, moving the native screens.
          collapsable={false}
          importantForAccessibility={sheetCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.background}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetSheetCountContext>
  );
}

/** Hides the children of `SheetProvider` from TalkBack while the calling sheet is mounted. */
export function useHiddenBackground(): void {
  const setSheetCount = use(SetSheetCountContext);
  if (!setSheetCount) throw new Error('useHiddenBackground was called outside SheetProvider.');
  useEffect(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [setSheetCount]);
}

const styles = StyleSheet.create({ background: { flex: 1 } });
