import { router } from 'expo-router';
import { Chevron } from '@/components/ui/Chevron';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useCatalogStore } from '@/lib/catalog/catalogStore';
import type { Trail } from '@/lib/catalog/types';
import { formatDistance, formatDistanceValue } from '@/lib/format/distance';
import { joinDetails } from '@/lib/format/joinDetails';
import { useUnits } from '@/lib/preferences/preferencesStore';
import { SURFACE_LABELS } from '@/lib/trails/surfaces';

/** A trail's name, surface and length. It opens the Trail screen, unless only a bookmark still stores the trail. */
export function TrailRow({ trail, relation }: { trail: Trail; relation?: string }) {
  const units = useUnits();
  const isInCatalog = useCatalogStore((state) => state.index.trailsById.has(trail.id));
  const details = [relation, SURFACE_LABELS[trail.surface]];
  return (
    <ListRow
      title={trail.name}
      titleVariant="headline"
      subtitle={joinDetails(details)}
      aria-label={joinDetails([trail.name, ...details, `about ${formatDistance(trail.lengthMiles, units)}`], ', ')}
      trailing={
        <>
          <Text variant="title">
            {formatDistanceValue(trail.lengthMiles, units)}
            <Text variant="captionStrong"> {units}</Text>
          </Text>
          {isInCatalog && <Chevron />}
        </>
      }
      onPress={isInCatalog ? () => router.push(`/trail/${trail.id}`) : undefined}
    />
  );
}
