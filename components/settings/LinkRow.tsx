import { router, type Href } from 'expo-router';
import { Chevron } from '@/components/ui/Chevron';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import type { IconName } from '@/lib/theme/icons';

/** A row that opens another screen. */
export function LinkRow({ title, icon, href }: { title: string; icon: IconName; href: Href }) {
  return (
    <ListRow
      title={title}
      leading={<Icon name={icon} color="textSecondary" />}
      trailing={<Chevron />}
      onPress={() => router.push(href)}
    />
  );
}
