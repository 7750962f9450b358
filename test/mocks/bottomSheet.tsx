// The library's own mock always renders its children. This one follows present() and dismiss().
import { useImperativeHandle, useState } from 'react';

export const {
  BottomSheetModalProvider,
  BottomSheetBackdrop,
  BottomSheetScrollView,
  BottomSheetView,
  BottomSheetTextInput,
} = jest.requireActual('@gorhom/bottom-sheet/mock');

export const BottomSheetFooter = ({ children }) => children;

export function BottomSheetModal({ ref, children, onDismiss, footerComponent: Footer }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss() {
      setIsPresented(false);
      onDismiss?.();
    },
  }));
  if (!isPresented) return null;
  return (
    <>
      {children}
      {Footer && <Footer />}
    </>
  );
}
