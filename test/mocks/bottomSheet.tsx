// The library's own mock always renders its children. This one follows present() and dismiss().
import { useImperativeHandle, useState } from 'react';
import { Pressable } from 'react-native';

export const { BottomSheetModalProvider, BottomSheetBackdrop, BottomSheetScrollView } =
  jest.requireActual('@gorhom/bottom-sheet/mock');

export function BottomSheetModal({ ref, children, onDismiss }) {
  const [isPresented, setIsPresented] = useState(false);

  function dismiss() {
    setIsPresented(false);
    onDismiss?.();
  }

  useImperativeHandle(ref, () => ({ present: () => setIsPresented(true), dismiss }));
  if (!isPresented) return null;
  return (
    <>
      <Pressable testID="sheet-backdrop" accessible={false} onPress={dismiss} />
      {children}
    </>
  );
}
