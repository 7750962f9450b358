// The library's own mock always renders its children in place. This one follows present() and dismiss(), and renders
// at the provider as the real portal does.
import {
  createContext,
  Fragment,
  use,
  useCallback,
  useId,
  useImperativeHandle,
  useLayoutEffect,
  useState,
} from 'react';
import { Pressable } from 'react-native';

export const { BottomSheetBackdrop, BottomSheetScrollView } = jest.requireActual('@gorhom/bottom-sheet/mock');

const PortalContext = createContext(null);

export function BottomSheetModalProvider({ children }) {
  const [contentById, setContentById] = useState({});
  return (
    <PortalContext value={setContentById}>
      {children}
      {Object.entries(contentById).map(([id, content]) => (
        <Fragment key={id}>{content}</Fragment>
      ))}
    </PortalContext>
  );
}

export function BottomSheetModal({ ref, children, onDismiss }) {
  const id = useId();
  const setContentById = use(PortalContext);
  const [isPresented, setIsPresented] = useState(false);

  const dismiss = useCallback(() => {
    setIsPresented(false);
    onDismiss?.();
  }, [onDismiss]);

  useImperativeHandle(ref, () => ({ present: () => setIsPresented(true), dismiss }));

  useLayoutEffect(() => {
    if (!isPresented) return;
    const setContent = (content) => setContentById((contentById) => ({ ...contentById, [id]: content }));
    setContent(
      <>
        <Pressable testID="sheet-backdrop" accessible={false} onPress={dismiss} />
        {children}
      </>,
    );
    return () => setContent(null);
  }, [children, dismiss, id, isPresented, setContentById]);

  return null;
}
