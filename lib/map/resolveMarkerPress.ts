import type { Feature } from 'geojson';
import { MAX_ZOOM } from './camera';
import { calculateDistanceMiles } from './geometry';
import type { LngLat, MapCamera, SourcePress } from './types';

export type MarkerPress =
  | { type: 'pin'; campgroundId: string }
  | { type: 'cluster'; camera: MapCamera }
  /** A cluster that no zoom separates. */
  | { type: 'stack'; campgroundIds: string[] };

// Zooming slightly past the split keeps the resulting markers apart.
const EXPANSION_MARGIN = 0.6;

function getCoordinates({ geometry }: Feature): LngLat {
  if (geometry.type !== 'Point') throw new Error(`Expected a Point marker, received ${geometry.type}`);
  return geometry.coordinates as LngLat;
}

function getCampgroundId(feature: Feature): string {
  return String(feature.properties?.id);
}

/** Decides what a press on the campground source means. Of several markers under a finger, the nearest wins. */
export async function resolveMarkerPress({ features, lngLat, clusters }: SourcePress): Promise<MarkerPress> {
  const getDistance = (feature: Feature) => calculateDistanceMiles(lngLat, getCoordinates(feature));
  const marker = features.reduce((nearest, feature) =>
    getDistance(feature) < getDistance(nearest) ? feature : nearest,
  );
  if (!marker.properties?.point_count) return { type: 'pin', campgroundId: getCampgroundId(marker) };

  const clusterId = Number(marker.properties.cluster_id);
  const expansionZoom = await clusters.getClusterExpansionZoom(clusterId);
  if (expansionZoom > MAX_ZOOM) {
    const leaves = await clusters.getClusterLeaves(clusterId, Number(marker.properties.point_count), 0);
    return { type: 'stack', campgroundIds: leaves.map(getCampgroundId) };
  }
  const zoom = Math.min(expansionZoom + EXPANSION_MARGIN, MAX_ZOOM);
  return { type: 'cluster', camera: { center: getCoordinates(marker), zoom } };
}
