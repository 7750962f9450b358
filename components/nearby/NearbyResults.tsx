import { DirectionsSheet } from '@/components/directions/DirectionsSheet';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadError } from '@/components/ui/LoadError';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import type { CatalogEntry } from '@/lib/catalog/types';
import { useDirections } from '@/lib/directions/useDirections';
import { formatDistance, KILOMETERS_PER_MILE } from '@/lib/format/distance';
import { NEARBY_CATEGORIES, type NearbyCategory } from '@/lib/nearby/categories';
import { NEARBY_RADIUS_KM, useNearbyPlaces } from '@/lib/nearby/useNearbyPlaces';
import { useUnits } from '@/lib/preferences/preferencesStore';
import { NEARBY_MAP_HEIGHT, NearbyMap } from './NearbyMap';
import { PlaceRow } from './PlaceRow';

export function NearbyResults({ entry, category }: { entry: CatalogEntry; category: NearbyCategory }) {
  const { data: places, error, refetch } = useNearbyPlaces(entry.campground, category);
  const { requestDirections, chooser } = useDirections();
  const area = `${formatDistance(NEARBY_RADIUS_KM / KILOMETERS_PER_MILE, useUnits())} of ${entry.campground.name}`;
  const { label, icon } = NEARBY_CATEGORIES[category];
  const noun = label.toLowerCase();

  if (!places && error) return <LoadError title={`Couldn’t load ${noun}`} error={error} onRetry={refetch} />;
  if (!places) {
    return (
      <>
        <Skeleton label="Loading the map" height={NEARBY_MAP_HEIGHT} />
        <Skeleton label={`Loading ${noun}`} height={60} count={4} />
      </>
    );
  }
  if (places.length === 0) {
    return (
      <EmptyState
        icon={icon}
        title={`No ${noun} listed`}
        message={`We don’t know of any within ${area}. There may still be some, so ask at the campground.`}
      />
    );
  }

  return (
    <>
      <NearbyMap entry={entry} places={places} />
      <Text variant="support" color="textSecondary">
        Within {area}
      </Text>
      <Card layout="rows">
        {places.map((place, index) => (
          <PlaceRow key={index} place={place} number={index + 1} onPress={() => requestDirections(place)} />
        ))}
      </Card>
      <Text variant="caption" color="textMuted">
        Distances are in a straight line, so the ride may be longer. Places include data © OpenStreetMap contributors.
      </Text>
      <DirectionsSheet {...chooser} />
    </>
  );
}
