import { useMemo } from 'react';
import { MapPreview } from '@/components/map/MapPreview';
import type { Campground, Trail } from '@/lib/catalog/types';
import { calculateBounds, toLngLat } from '@/lib/map/geometry';
import { buildCampgroundSources } from '@/lib/map/sources/campgroundSources';
import { buildTrailSource } from '@/lib/map/sources/trailSource';
import { useTheme } from '@/lib/theme/useTheme';
import { decodeRoute } from '@/lib/trails/decodeRoute';

interface RouteMapProps {
  label: string;
  trails: Trail[];
  campgrounds: Campground[];
  height?: number;
}

/** A map preview that frames `trails` and `campgrounds`. It is absent when none of them has a position. */
export function RouteMap({ trails, campgrounds, ...props }: RouteMapProps) {
  const { scheme } = useTheme();
  const points = useMemo(
    () => [...trails.flatMap(decodeRoute).flat(), ...campgrounds.map(toLngLat)],
    [trails, campgrounds],
  );
  const sources = useMemo(
    () => [buildTrailSource(trails, scheme), ...buildCampgroundSources(campgrounds, scheme)],
    [trails, campgrounds, scheme],
  );
  return points.length > 0 ? <MapPreview bounds={calculateBounds(points)} sources={sources} {...props} /> : null;
}
