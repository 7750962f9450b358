import { COORDINATE_COLUMNS } from '../input-files/csv-header.js';
import {
  normalizeText,
  parseCoordinates,
  parseDecimal,
  quoteValue,
  type ParseResult,
} from '../input-files/parse-values.js';
import { readCsv } from '../input-files/read-csv.js';
import { listFeatures, listGeometries, parseJson, type GeoJsonFeature } from '../input-files/read-geojson.js';
import { findOsmCategory, parseCategory } from './categories.js';
import { NEARBY_CATEGORIES, type NearbyPlaceInput } from './schemas.js';

const MAX_NAME_LENGTH = 200;
const PLACE_COLUMNS = {
  name: { names: ['name', 'title', 'place name'], isRequired: true },
  category: { names: ['category', 'type'], isRequired: true },
  ...COORDINATE_COLUMNS,
  rating: { names: ['rating', 'stars'] },
};

/** `source` locates the record in its file: "line 12" or "feature 3". */
export type PlaceRecord = { source: string } & ParseResult<NearbyPlaceInput>;

export async function* readCsvPlaces(file: Buffer): AsyncGenerator<PlaceRecord> {
  for await (const { line, values, error } of readCsv(file, PLACE_COLUMNS).rows) {
    yield { source: `line ${line}`, ...(error ? { error } : parsePlace(values)) };
  }
}

/** Reads features whose properties are OpenStreetMap tags. */
export function* readOsmPlaces(file: Buffer): Generator<PlaceRecord> {
  const features = listFeatures(parseJson(new TextDecoder().decode(file)));
  for (const [index, feature] of features.entries()) {
    yield { source: `feature ${index + 1}`, ...parseOsmFeature(feature) };
  }
}

function parseOsmFeature(feature: GeoJsonFeature): ParseResult<NearbyPlaceInput> {
  const tags = feature.properties ?? {};
  const category = findOsmCategory(tags);
  if (!category) return { error: 'No tag matches a category.' };
  const center = calculateCenter(feature);
  if (!center) return { error: 'The geometry is missing or malformed.' };
  const name = typeof tags.name === 'string' ? normalizeText(tags.name) : '';
  return parsePlace({ name, category, lat: `${center.lat}`, lon: `${center.lon}`, rating: '' });
}

/** Returns the center of the bounding box, since buildings and parks are mapped as areas. */
function calculateCenter(feature: GeoJsonFeature): { lat: number; lon: number } | undefined {
  const positions = listGeometries([feature]).flatMap(({ coordinates }) => listPositions(coordinates));
  const lat = calculateMidrange(positions.map((position) => position[1]));
  const lon = calculateMidrange(positions.map((position) => position[0]));
  return Number.isFinite(lat + lon) ? { lat, lon } : undefined;
}

function listPositions(coordinates: unknown[]): unknown[][] {
  return coordinates.every(Array.isArray) ? coordinates.flatMap(listPositions) : [coordinates];
}

function calculateMidrange(values: unknown[]): number {
  if (!values.every((value) => typeof value === 'number')) return NaN;
  const minimum = values.reduce((first, second) => Math.min(first, second), Infinity);
  const maximum = values.reduce((first, second) => Math.max(first, second), -Infinity);
  return (minimum + maximum) / 2;
}

function parsePlace(values: Record<keyof typeof PLACE_COLUMNS, string>): ParseResult<NearbyPlaceInput> {
  const { name } = values;
  if (name === '') return { error: 'The name is missing.' };
  if (name.length > MAX_NAME_LENGTH) {
    return { error: `The name is longer than ${MAX_NAME_LENGTH} characters.` };
  }
  const category = parseCategory(values.category);
  if (!category) {
    return {
      error: `The category ${quoteValue(values.category)} isn’t one of ${NEARBY_CATEGORIES.join(', ')}.`,
    };
  }
  const coordinates = parseCoordinates(values.lat, values.lon);
  if ('error' in coordinates) return coordinates;
  const rating = values.rating === '' ? null : parseDecimal(values.rating);
  if (rating !== null && !(rating >= 0 && rating <= 5)) {
    return { error: `The rating ${quoteValue(values.rating)} isn’t a number from 0 to 5.` };
  }
  return { value: { name, category, ...coordinates.value, rating } };
}
