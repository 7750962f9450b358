import { router } from 'expo-router';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { CuratorTrail } from '@/lib/curator/trails/types';
import { formatCount } from '@/lib/format/count';
import { formatDistance } from '@/lib/format/distance';
import { joinDetails } from '@/lib/format/joinDetails';
import { useUnits } from '@/lib/preferences/preferencesStore';
import { SURFACE_LABELS } from '@/lib/trails/surfaces';

export function TrailListRow({ trail }: { trail: CuratorTrail }) {
  const length = formatDistance(trail.lengthMiles, useUnits());
  const subtitle = joinDetails([
    SURFACE_LABELS[trail.surface],
    formatCount(trail.campgroundCount, 'campground'),
    trail.connectedTrailIds.length > 0 && formatCount(trail.connectedTrailIds.length, 'link'),
    trail.routePolylines.length === 0 && 'No route',
  ]);
  return (
    <ListRow
      title={trail.name}
      titleVariant="headline"
      subtitle={subtitle}
      trailing={<Text variant="title">{length}</Text>}
      aria-label={joinDetails([trail.name, length, subtitle], ', ')}
      onPress={() => router.push(`/curator/trail/${trail.id}`)}
    />
  );
}
