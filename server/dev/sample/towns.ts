import { readPlaces, type GazetteerPlace } from '../../src/geocode/gazetteer-files.js';
import { calculateMiles, type Point } from './geometry.js';

const NEARBY_DEGREES = 0.3;

export type Towns = GazetteerPlace[];

export function readTowns(): Towns {
  return readPlaces().filter((place) => place.kind === 'town' || place.kind === 'neighborhood');
}

/** Returns the towns in the bounding box of `route`, widened by NEARBY_DEGREES. */
export function findTownsNear(route: Point[], towns: Towns): Towns {
  const lats = route.map(({ lat }) => lat);
  const lons = route.map(({ lon }) => lon);
  const [south, north] = [Math.min(...lats) - NEARBY_DEGREES, Math.max(...lats) + NEARBY_DEGREES];
  const [west, east] = [Math.min(...lons) - NEARBY_DEGREES, Math.max(...lons) + NEARBY_DEGREES];
  return towns.filter(({ lat, lon }) => lat > south && lat < north && lon > west && lon < east);
}

export function findNearest<Candidate extends Point>(candidates: Candidate[], point: Point): Candidate {
  return candidates.reduce((nearest, candidate) =>
    calculateMiles(candidate, point) < calculateMiles(nearest, point) ? candidate : nearest,
  );
}

/**
 * Resolves "Elroy, WI > Kendall > 43.8 -90.6" to points. A town without a state is in the previous town's state. Among
 * towns of one name, the first waypoint is the most populous and each later one is the nearest to its predecessor.
 */
export function resolveWaypoints(waypoints: string, towns: Towns): Point[] {
  const points: Point[] = [];
  let region: string | undefined;
  for (const waypoint of waypoints.split(' > ')) {
    const coordinates = /^([\d.]+) (-[\d.]+)$/.exec(waypoint);
    if (coordinates) {
      points.push({ lat: Number(coordinates[1]), lon: Number(coordinates[2]) });
      continue;
    }
    const [name, regionCode] = waypoint.split(', ');
    region = regionCode ?? region;
    const candidates = towns.filter((town) => town.name === name && town.region === region);
    const [mostPopulous] = candidates.sort((first, second) => second.population - first.population);
    if (!mostPopulous) throw new Error(`Waypoint "${waypoint}" is not a gazetteer town in ${region}`);
    points.push(findNearest(candidates, points.at(-1) ?? mostPopulous));
  }
  return points;
}
