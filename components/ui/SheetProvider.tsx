import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, use, useEffect, useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { StyleSheet, View } from 'react-native';

const OpenCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Draws sheets above `children`, and hides `children` from screen readers while a sheet is open. */
export function SheetProvider({ children }: { children: ReactNode }) {
  const [openCount, setOpenCount] = useState(0);
  return (
    <OpenCountContext value={setOpenCount}>
      <BottomSheetModalProvider>
        <View aria-hidden={openCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </OpenCountContext>
  );
}

/** Counts a sheet as open in the nearest `SheetProvider` while `isOpen` is true. */
export function useOpenSheetCount(isOpen: boolean): void {
  const setOpenCount = use(OpenCountContext);
  useEffect(() => {
    if (!isOpen) return;
    setOpenCount?.((count) => count + 1);
    return () => setOpenCount?.((count) => count - 1);
  }, [isOpen, setOpenCount]);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
