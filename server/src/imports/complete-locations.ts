import { resolveLocation } from '../campgrounds/location.js';
import type { Queryable } from '../db/pool.js';
import { findNearestTowns } from '../geocode/town-queries.js';
import type { NearestTown } from '../geocode/schemas.js';
import type { ParsedCampground } from './parse-row.js';

const NO_TOWN_WARNING = 'No US or Canadian town is near these coordinates. Check their order and signs.';

export interface Draft extends ParsedCampground {
  town: string;
  region: string;
  country: string;
  timeZone: string | null;
}

/** Sets the time zone, and fills a missing town, region or country from the nearest town. */
export async function completeLocations(db: Queryable, campgrounds: ParsedCampground[]): Promise<Draft[]> {
  const nearestTowns = await findNearestTowns(db, campgrounds);
  return campgrounds.map((campground, index) => completeLocation(campground, nearestTowns[index] ?? null));
}

function completeLocation(campground: ParsedCampground, nearestTown: NearestTown | null): Draft {
  const isInSameCountry = !campground.country || campground.country === nearestTown?.country;
  const region = campground.region ?? (isInSameCountry ? nearestTown?.region : undefined) ?? '';
  const location = resolveLocation({ ...campground, region });
  // Near a border, the nearest town can lie in another region than the one that the file gives.
  const town = campground.town ?? (nearestTown?.region === location.region ? nearestTown.name : '');
  const warnings = nearestTown ? campground.warnings : [...campground.warnings, NO_TOWN_WARNING];
  return { ...campground, ...location, town, warnings };
}
