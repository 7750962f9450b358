import { distance } from '@turf/distance';
import { simplify } from '@turf/simplify';
import type { Position } from 'geojson';

export const MAX_ROUTE_POINTS = 300;
/** Douglas-Peucker takes quadratic time, and recurses once per point, on a zigzag such as a noisy recording. */
const MAX_DOUGLAS_PEUCKER_POINTS = 4_000;
/** The precision of an encoded polyline. */
const MIN_TOLERANCE_DEGREES = 0.00001;
const MAX_TOLERANCE_DEGREES = 360;
const BISECTION_STEPS = 10;

/** Bisects, on a logarithmic scale, for the smallest tolerance that leaves at most MAX_ROUTE_POINTS in `lines`. */
export function simplifyLines(lines: Position[][], lengthMiles: number): Position[][] {
  if (isWithinPointLimit(lines)) return lines;
  const coordinates = lines.map((line) => decimateLine(line, lengthMiles / MAX_DOUGLAS_PEUCKER_POINTS));
  const simplifyBy = (tolerance: number) =>
    simplify({ type: 'MultiLineString' as const, coordinates }, { tolerance, highQuality: true }).coordinates;

  let lowerTolerance = MIN_TOLERANCE_DEGREES;
  let upperTolerance = MAX_TOLERANCE_DEGREES;
  for (let step = 0; step < BISECTION_STEPS; step += 1) {
    const tolerance = Math.sqrt(lowerTolerance * upperTolerance);
    if (isWithinPointLimit(simplifyBy(tolerance))) upperTolerance = tolerance;
    else lowerTolerance = tolerance;
  }
  return simplifyBy(upperTolerance);
}

/** Keeps the endpoints, and each position that is at least `spacingMiles` from the previous one kept. */
function decimateLine(line: Position[], spacingMiles: number): Position[] {
  let previous: Position | undefined;
  return line.filter((position, index) => {
    const isLast = index === line.length - 1;
    if (previous && !isLast && distance(previous, position, { units: 'miles' }) < spacingMiles) return false;
    previous = position;
    return true;
  });
}

function isWithinPointLimit(lines: Position[][]): boolean {
  return lines.flat().length <= MAX_ROUTE_POINTS;
}
