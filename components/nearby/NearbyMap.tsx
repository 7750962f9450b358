import { useMemo } from 'react';
import { MapPreview } from '@/components/map/MapPreview';
import { Card } from '@/components/ui/Card';
import type { CatalogEntry } from '@/lib/catalog/types';
import { calculateBounds, toLngLat } from '@/lib/map/geometry';
import { buildSelectedPinSource } from '@/lib/map/sources/campgroundSources';
import { buildTrailSource } from '@/lib/map/sources/trailSource';
import { buildPlaceSources } from '@/lib/nearby/buildPlaceSources';
import type { NearbyPlace } from '@/lib/nearby/useNearbyPlaces';
import { useTheme } from '@/lib/theme/useTheme';

export const NEARBY_MAP_HEIGHT = 220;
const MAX_ZOOM = 13;

export function NearbyMap({ entry, places }: { entry: CatalogEntry; places: NearbyPlace[] }) {
  const { scheme } = useTheme();
  const { campground, connectedTrails } = entry;
  const sources = useMemo(
    () => [
      buildTrailSource(connectedTrails, scheme),
      buildSelectedPinSource(campground, scheme),
      ...buildPlaceSources(places, scheme),
    ],
    [campground, connectedTrails, places, scheme],
  );
  return (
    <Card layout="rows">
      <MapPreview
        label={`Places near ${campground.name}`}
        height={NEARBY_MAP_HEIGHT}
        bounds={calculateBounds([campground, ...places].map(toLngLat))}
        maxZoom={MAX_ZOOM}
        sources={sources}
      />
    </Card>
  );
}
