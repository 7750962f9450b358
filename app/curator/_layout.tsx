import { Stack } from 'expo-router';
import { ExpiredSessionModal } from '@/components/curator/session/ExpiredSessionModal';
import { SignInScreen } from '@/components/curator/session/SignInScreen';
import { useSessionStatus } from '@/lib/curator/session/sessionStore';

/** Guards every curator route. Without a session, the sign-in screen takes the place of the requested one. */
export default function CuratorLayout() {
  const status = useSessionStatus();
  if (status === 'loading') return null;
  if (status === 'signedOut') return <SignInScreen />;
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      {status === 'expired' && <ExpiredSessionModal />}
    </>
  );
}
