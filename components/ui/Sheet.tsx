import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHardwareBack } from '@/lib/navigation/useHardwareBack';
import { GUTTER, RADIUS, SPACING } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/lib/theme/useTheme';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { useOpenSheetCount } from './SheetProvider';
import { Text } from './Text';

interface SheetProps {
  isOpen: boolean;
  /** Called when the user closes the sheet. It must set `isOpen` to false. */
  onClose: () => void;
  title: string;
  /** Rendered in a portal at the app's root, so it has no access to the screen's own contexts. */
  children: ReactNode;
  /** Makes the sheet full height, with `children` scrolling between a fixed title and this footer. */
  footer?: ReactNode;
  /** Set to false when `children` contain a slider, whose drag the sheet would otherwise take over. */
  isContentDraggable?: boolean;
}

const FULL_HEIGHT_PROPS = { enableDynamicSizing: false, snapPoints: ['100%'] };

function Backdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessibilityLabel="Close sheet" />;
}

// The library's own background and handle present themselves to screen readers as sliders that do nothing.
function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

/** Drives the modal's imperative API from `isOpen`. */
function useModalPresentation(isOpen: boolean, onClose: () => void) {
  const modalRef = useRef<BottomSheetModal>(null);
  // dismiss() on a dismissed modal blocks every later present(), and present() on a dismissing modal is ignored.
  const statusRef = useRef<'presented' | 'dismissing' | 'dismissed'>('dismissed');
  const [dismissCount, setDismissCount] = useState(0);

  useEffect(() => {
    if (isOpen && statusRef.current === 'dismissed') {
      statusRef.current = 'presented';
      Keyboard.dismiss();
      modalRef.current?.present();
    } else if (!isOpen && statusRef.current === 'presented') {
      statusRef.current = 'dismissing';
      modalRef.current?.dismiss();
    }
  }, [isOpen, dismissCount]);

  function handleDismiss() {
    const isUserGesture = statusRef.current === 'presented';
    statusRef.current = 'dismissed';
    if (isUserGesture) onClose();
    // Runs the effect again, in case `isOpen` became true during the closing animation.
    else setDismissCount((count) => count + 1);
  }

  return { modalRef, handleDismiss };
}

export function Sheet({ isOpen, onClose, title, children, footer, isContentDraggable = true }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { modalRef, handleDismiss } = useModalPresentation(isOpen, onClose);
  useHardwareBack(isOpen, onClose);
  useOpenSheetCount(isOpen);

  const paddingBottom = Math.max(insets.bottom, SPACING.lg);
  const dialogProps = {
    role: 'dialog',
    'aria-modal': true,
    'aria-label': title,
    onAccessibilityEscape: onClose,
  } as const;
  const titleRow = (
    <Row>
      <Text role="heading" variant="figure" style={styles.title}>
        {title}
      </Text>
      <IconButton icon="close" label="Close" variant="muted" onPress={onClose} />
    </Row>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + SPACING.lg}
      enableContentPanningGesture={isContentDraggable}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={handleDismiss}
      {...(footer ? FULL_HEIGHT_PROPS : undefined)}
    >
      {footer ? (
        <View {...dialogProps} style={styles.fullHeight}>
          <View style={styles.fixedTitle}>{titleRow}</View>
          <BottomSheetScrollView contentContainerStyle={styles.content}>{children}</BottomSheetScrollView>
          <View style={[styles.footer, { paddingBottom }]}>{footer}</View>
        </View>
      ) : (
        <BottomSheetScrollView>
          <View {...dialogProps} style={[styles.content, { paddingBottom }]}>
            {titleRow}
            {children}
          </View>
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: { backgroundColor: colors.surface, borderRadius: RADIUS.sheet, pointerEvents: 'none' },
  handle: {
    alignSelf: 'center',
    backgroundColor: colors.border,
    borderRadius: RADIUS.pill,
    height: 4,
    margin: 10,
    width: 40,
  },
  content: { gap: SPACING.md, paddingHorizontal: GUTTER },
  title: { flex: 1 },
  fullHeight: { flex: 1 },
  fixedTitle: {
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
    paddingBottom: SPACING.sm,
    paddingHorizontal: GUTTER,
  },
  footer: { borderTopColor: colors.border, borderTopWidth: 1, paddingHorizontal: GUTTER, paddingTop: SPACING.md },
}));
