import type { Feature, FeatureCollection, GeoJsonProperties } from 'geojson';
import type { LngLat } from '@/lib/map/types';

/** The side of every marker image, in pixels. A layer's `icon-size` is a fraction of it. */
export const MARKER_IMAGE_SIZE = 128;

export function buildPointFeature(coordinates: LngLat, properties: GeoJsonProperties = {}): Feature {
  return { type: 'Feature', properties, geometry: { type: 'Point', coordinates } };
}

export function buildFeatureCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}
