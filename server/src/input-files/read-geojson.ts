import { z } from 'zod';
import { InputFileError } from './input-file-error.js';

/** Coordinates stay unchecked here, so each caller can report them at its own granularity. */
const simpleGeometrySchema = z.object({
  type: z.enum(['Point', 'MultiPoint', 'LineString', 'MultiLineString', 'Polygon', 'MultiPolygon']),
  coordinates: z.array(z.unknown()),
});
const geometrySchema = z.union([
  simpleGeometrySchema,
  z.object({ type: z.literal('GeometryCollection'), geometries: z.array(simpleGeometrySchema) }),
]);
const featureSchema = z.object({
  geometry: geometrySchema.nullable(),
  properties: z.record(z.string(), z.unknown()).nullish(),
});
const documentSchema = z.union([
  z.object({ features: z.array(featureSchema) }).transform(({ features }) => features),
  featureSchema.transform((feature) => [feature]),
  geometrySchema.transform((geometry) => [{ geometry }]),
]);

export type GeoJsonFeature = z.infer<typeof featureSchema>;

/** Returns the features of a FeatureCollection, a single Feature or a bare geometry. */
export function listFeatures(geoJson: unknown): GeoJsonFeature[] {
  const document = documentSchema.safeParse(geoJson);
  if (!document.success) throw new InputFileError('This JSON file isn’t valid GeoJSON.');
  return document.data;
}

/** Returns the geometries of `features`, with each GeometryCollection replaced by its members. */
export function listGeometries(features: GeoJsonFeature[]) {
  return features.flatMap(({ geometry }) => {
    if (!geometry) return [];
    return geometry.type === 'GeometryCollection' ? geometry.geometries : [geometry];
  });
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new InputFileError('This GeoJSON file is damaged or incomplete. Export it again.');
  }
}
