import { useState } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useSignOut } from '@/lib/curator/session/useSignOut';

export function SignOutButton() {
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton icon="log-out-outline" label="Sign out" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Sign out?"
        message="You’ll need a new code from your email to get back into the console."
        confirmLabel="Yes, sign out"
        onConfirm={signOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
