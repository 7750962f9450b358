import { router } from 'expo-router';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { formatTown } from '@/lib/catalog/formatTown';
import { STATE_BADGES, type CuratorCampground } from '@/lib/curator/campgrounds/states';
import { formatCount } from '@/lib/format/count';
import { joinDetails } from '@/lib/format/joinDetails';

export function CampgroundRow({ campground }: { campground: CuratorCampground }) {
  const { id, name, state, trailIds } = campground;
  const trailSummary = trailIds.length > 0 ? formatCount(trailIds.length, 'trail') : 'No trail yet';
  const subtitle = joinDetails([formatTown(campground), trailSummary]);
  return (
    <ListRow
      title={name}
      titleVariant="headline"
      subtitle={subtitle}
      trailing={<Badge {...STATE_BADGES[state]} />}
      aria-label={joinDetails([name, subtitle, STATE_BADGES[state].label], ', ')}
      onPress={() => router.push(`/curator/campground/${id}`)}
    />
  );
}
