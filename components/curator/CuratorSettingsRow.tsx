import { LinkRow } from '@/components/settings/LinkRow';
import { useSessionStatus } from '@/lib/curator/session/sessionStore';

export function CuratorSettingsRow() {
  return useSessionStatus() === 'signedIn' ? (
    <LinkRow title="Curator console" icon="create-outline" href="/curator" />
  ) : (
    <LinkRow title="Curator sign-in" icon="key-outline" href="/curator" />
  );
}
