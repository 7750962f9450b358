import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { parse } from 'csv-parse/sync';

const PLACES_URL = new URL('../../data/places.csv.gz', import.meta.url);
const POSTAL_CODES_URL = new URL('../../data/postal_codes.csv.gz', import.meta.url);

type CsvRecord<Column extends string> = Record<Column | 'region_code' | 'latitude' | 'longitude', string>;
type PlaceRecord = CsvRecord<'kind' | 'name' | 'country' | 'population' | 'west' | 'south' | 'east' | 'north'>;

export type GazetteerPlace = ReturnType<typeof readPlaces>[number];

function readRecords<Row>(url: URL): Row[] {
  return parse<Row>(gunzipSync(readFileSync(url)), { columns: true });
}

export function readPlaces() {
  return readRecords<PlaceRecord>(PLACES_URL).map((record) => ({
    kind: record.kind,
    name: record.name,
    region: record.region_code,
    country: record.country,
    lat: Number(record.latitude),
    lon: Number(record.longitude),
    population: Number(record.population),
    bounds: record.west ? [record.west, record.south, record.east, record.north].map(Number) : null,
  }));
}

export function readPostalCodes() {
  return readRecords<CsvRecord<'postal_code' | 'town'>>(POSTAL_CODES_URL).map((record) => ({
    code: record.postal_code,
    town: record.town,
    region: record.region_code,
    lat: Number(record.latitude),
    lon: Number(record.longitude),
  }));
}

export function calculateGazetteerChecksum(): string {
  return createHash('sha256').update(readFileSync(PLACES_URL)).update(readFileSync(POSTAL_CODES_URL)).digest('hex');
}
