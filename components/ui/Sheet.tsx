import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHardwareBack } from '@/lib/navigation/useHardwareBack';
import { GUTTER, RADIUS, SPACING } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/lib/theme/useTheme';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

interface SheetProps {
  isOpen: boolean;
  /** Called when the user closes the sheet. It must set `isOpen` to false. */
  onClose: () => void;
  title: string;
  /** Rendered in a portal at the app's root, so it has no access to the screen's own contexts. */
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessibilityLabel="Close sheet" />;
}

export function Sheet({ isOpen, onClose, title, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  // Calling dismiss() on a dismissed modal blocks every later present().
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (isOpen === isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    if (isOpen) {
      Keyboard.dismiss();
      modalRef.current?.present();
    } else {
      modalRef.current?.dismiss();
    }
  }, [isOpen]);
  useHardwareBack(isOpen, onClose);

  function handleDismiss() {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + SPACING.lg}
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: Math.max(insets.bottom, SPACING.lg) }]}
        >
          <Row>
            <Text role="heading" variant="figure" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" variant="muted" onPress={onClose} />
          </Row>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: { backgroundColor: colors.surface, borderRadius: RADIUS.sheet },
  handle: { backgroundColor: colors.border, width: 40 },
  content: { gap: SPACING.md, paddingHorizontal: GUTTER },
  title: { flex: 1 },
}));
