import { router } from 'expo-router';
import { Chevron } from '@/components/ui/Chevron';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useSessionStatus } from '@/lib/curator/session/sessionStore';

export function CuratorSettingsRow() {
  const isSignedIn = useSessionStatus() === 'signedIn';
  return (
    <ListRow
      title={isSignedIn ? 'Curator console' : 'Curator sign-in'}
      leading={<Icon name={isSignedIn ? 'create-outline' : 'key-outline'} color="textSecondary" />}
      trailing={<Chevron />}
      onPress={() => router.push('/curator')}
    />
  );
}
