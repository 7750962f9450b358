import { getRegionName } from '../campgrounds/regions.js';
import type { Queryable } from '../db/pool.js';
import { parseQuery, type ParsedQuery } from '../search/parse-query.js';
import { scoreCandidates, type Score } from '../search/score-match.js';
import { findPlaceCandidates, findPostalCodes, findRegionsByCode, type Place } from './queries.js';
import type { GeocodeResult } from './schemas.js';

const MAX_RESULT_COUNT = 6;
const KM_PER_DEGREE = 111.2;
const MIN_TOWN_RADIUS_KM = 5;
/** Gives a radius of 12 km at 650,000 residents. */
const TOWN_RADIUS_KM_PER_ROOT_POPULATION = 0.015;
const MAX_TOWN_RADIUS_KM = 30;
/** The start of a ZIP code alone, or a whole one at the end of an address, with or without its four-digit suffix. */
const POSTAL_CODE_PATTERN = /^\d{3,4}$|\b\d{5}(?=( \d{4})?( usa?)?$)/;

function estimateBoundingBox({ lat, lon, population }: Place): number[] {
  const radiusKm = TOWN_RADIUS_KM_PER_ROOT_POPULATION * Math.sqrt(population);
  const latDelta = Math.min(MAX_TOWN_RADIUS_KM, Math.max(MIN_TOWN_RADIUS_KM, radiusKm)) / KM_PER_DEGREE;
  const lonDelta = latDelta / Math.cos((lat * Math.PI) / 180);
  return [lon - lonDelta, lat - latDelta, lon + lonDelta, lat + latDelta].map((degrees) => Number(degrees.toFixed(4)));
}

/** Ignores the costs below 1, so that population decides between "St. Louis" and "Saint Louis". */
const getMatchRank = ({ cost, coverage }: Score) => Math.floor(cost) + (coverage === 1 ? 0 : 0.5);

/** The gazetteer has no population for a region. */
const getProminence = ({ kind, population }: Place) => (kind === 'region' ? Number.MAX_SAFE_INTEGER : population);

async function findPlaces(db: Queryable, query: ParsedQuery): Promise<Place[]> {
  const postalCode = POSTAL_CODE_PATTERN.exec(query.words.join(' '))?.[0];
  if (postalCode) return findPostalCodes(db, postalCode, MAX_RESULT_COUNT);

  const letters = query.words.join('');
  const abbreviatedRegions = letters.length === 2 ? await findRegionsByCode(db, letters) : [];
  const matches = scoreCandidates(query, await findPlaceCandidates(db, query))
    .sort(
      (first, second) =>
        getMatchRank(first) - getMatchRank(second) || getProminence(second.candidate) - getProminence(first.candidate),
    )
    .map(({ candidate }) => candidate)
    .filter(({ kind, name }) => kind !== 'region' || name !== abbreviatedRegions[0]?.name);
  return [...abbreviatedRegions, ...matches].slice(0, MAX_RESULT_COUNT);
}

export async function geocodeText(db: Queryable, text: string): Promise<GeocodeResult[]> {
  const query = await parseQuery(db, text);
  if (!query) return [];
  return (await findPlaces(db, query)).map((place) => ({
    name: place.name,
    region: getRegionName(place.region, place.country),
    country: place.country,
    kind: place.kind,
    boundingBox: place.bounds ?? estimateBoundingBox(place),
  }));
}
