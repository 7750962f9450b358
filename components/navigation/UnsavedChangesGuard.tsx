import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

/**
 * Asks before the screen is left while `hasChanges` is true, by any means. To leave after a save, navigate from an
 * effect, once a render has cleared `hasChanges`.
 */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setPendingAction(data.action));

  return (
    <ConfirmSheet
      isOpen={pendingAction !== null}
      title="Discard changes?"
      message="What you entered here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => pendingAction && navigation.dispatch(pendingAction)}
      onClose={() => setPendingAction(null)}
    />
  );
}
