import { Badge } from '@/components/ui/Badge';
import { HOOKUPS, type Hookup } from '@/lib/catalog/hookups';

export function HookupBadge({ hookup }: { hookup: Hookup }) {
  const { label, icon, tone } = HOOKUPS[hookup];
  return <Badge label={label} icon={icon} tone={tone} />;
}
