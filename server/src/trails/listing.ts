import polyline from '@mapbox/polyline';
import { distance } from '@turf/distance';
import type { Queryable } from '../db/pool.js';
import { createPageInfo } from '../http/paging.js';
import { findTrailsByName } from './queries.js';
import type { TrailListQuery, TrailPage } from './schemas.js';

function calculateNearestMiles(origin: number[], routePolylines: string[], campgroundPositions: number[][]) {
  const routePositions = routePolylines.flatMap((encoded) => polyline.toGeoJSON(encoded).coordinates);
  const distances = [...routePositions, ...campgroundPositions].map((position) =>
    distance(origin, position, { units: 'miles' }),
  );
  return distances.length > 0 ? Math.min(...distances) : null;
}

/** Sorts by distance when the query has coordinates. Trails without a distance follow, by name. */
export async function listCuratorTrails(db: Queryable, query: TrailListQuery): Promise<TrailPage> {
  const origin = query.lat !== undefined && query.lon !== undefined ? [query.lon, query.lat] : null;
  const trails = (await findTrailsByName(db, query.q)).map(({ campgroundPositions, ...trail }) => ({
    ...trail,
    distanceMiles: origin && calculateNearestMiles(origin, trail.routePolylines, campgroundPositions),
  }));
  trails.sort(
    (first, second) => (first.distanceMiles ?? Number.MAX_VALUE) - (second.distanceMiles ?? Number.MAX_VALUE),
  );
  return { trails: trails.slice(query.offset, query.offset + query.limit), ...createPageInfo(query, trails.length) };
}
