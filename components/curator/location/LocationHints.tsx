import { router } from 'expo-router';
import { Notice } from '@/components/ui/Notice';
import { formatTown } from '@/lib/catalog/formatTown';
import { useLocationHints } from '@/lib/curator/location/useLocationHints';
import { KILOMETERS_PER_MILE } from '@/lib/format/distance';
import { useUnits, type Units } from '@/lib/preferences/preferencesStore';

const MAX_WARNING_COUNT = 3;
const FEET_PER_MILE = 5280;

function describeDistance(distanceKm: number, units: Units): string {
  const distance = units === 'km' ? distanceKm * 1000 : (distanceKm / KILOMETERS_PER_MILE) * FEET_PER_MILE;
  const roundedDistance = Math.round(distance / 10) * 10;
  if (roundedDistance === 0) return 'at this spot';
  return `${roundedDistance.toLocaleString('en-US')} ${units === 'km' ? 'm' : 'ft'} away`;
}

/** Warns of possible duplicates near the pin, and offers the nearest town. */
export function LocationHints({ campgroundId }: { campgroundId: string }) {
  const units = useUnits();
  const { nearbyCampgrounds, suggestedTown, applyNearestTown } = useLocationHints(campgroundId);
  return (
    <>
      {nearbyCampgrounds.slice(0, MAX_WARNING_COUNT).map(({ id, name, state, distanceKm }) => (
        <Notice
          key={id}
          tone="warning"
          icon="copy-outline"
          message={`Possible duplicate: ${name} (${state}) is ${describeDistance(distanceKm, units)}.`}
          action={{ label: 'View', onPress: () => router.push(`/curator/campground/${id}`) }}
        />
      ))}
      {suggestedTown && (
        <Notice
          icon="location-outline"
          message={`The nearest town is ${formatTown({ town: suggestedTown.name, region: suggestedTown.region })}.`}
          action={{ label: 'Use it', onPress: applyNearestTown }}
        />
      )}
    </>
  );
}
