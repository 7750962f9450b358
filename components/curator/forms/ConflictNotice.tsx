import { Notice } from '@/components/ui/Notice';

/** Explains a 409 `stale_revision` after `rebaseForm` has merged the latest version. `message` is the server's. */
export function ConflictNotice({ message, onDiscard }: { message: string; onDiscard: () => void }) {
  return (
    <Notice
      tone="warning"
      icon="git-merge-outline"
      message={`${message} We kept your edits. Check and save again.`}
      action={{ label: 'Discard my edits', onPress: onDiscard }}
    />
  );
}
