import { useState } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { SheetProvider } from '@/components/ui/SheetProvider';
import { useSignOut } from '@/lib/curator/session/useSignOut';
import { SignInScreen } from './SignInScreen';

/** Covers the console and its open sheets after a 401. They stay mounted, so their input survives the sign-in. */
export function ExpiredSessionModal() {
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Modal
      aria-label="Curator sign-in"
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => setIsConfirming(!isConfirming)}
    >
      {/* A modal is a separate native window, so its sheet needs providers of its own. */}
      <GestureHandlerRootView>
        <SheetProvider>
          <SignInScreen isSessionExpired onBack={() => setIsConfirming(true)} />
          <ConfirmSheet
            isOpen={isConfirming}
            title="Leave the console?"
            message="Anything you haven’t saved will be lost."
            confirmLabel="Leave"
            cancelLabel="Stay and sign in"
            isDestructive
            onConfirm={signOut}
            onClose={() => setIsConfirming(false)}
          />
        </SheetProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}
