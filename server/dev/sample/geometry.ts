import type { Random } from './random.js';

export interface Point {
  lat: number;
  lon: number;
}

const MILES_PER_DEGREE = 69;
const MILES_PER_BEND = 5;
const SMOOTHING_STEPS = 4;

const getLongitudeScale = (point: Point) => Math.cos((point.lat * Math.PI) / 180);

/** A planar approximation, which is enough at the scale of one trail. */
export function calculateMiles(from: Point, to: Point): number {
  return MILES_PER_DEGREE * Math.hypot(to.lat - from.lat, (to.lon - from.lon) * getLongitudeScale(from));
}

export function offsetPoint(point: Point, miles: number, random: Random): Point {
  const bearing = random.nextNumber(0, 2 * Math.PI);
  const degrees = miles / MILES_PER_DEGREE;
  return {
    lat: point.lat + degrees * Math.cos(bearing),
    lon: point.lon + (degrees * Math.sin(bearing)) / getLongitudeScale(point),
  };
}

function listSegments(points: Point[]) {
  return points.slice(1).map((to, index) => ({ from: points[index] ?? to, to }));
}

function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { lat: from.lat + (to.lat - from.lat) * fraction, lon: from.lon + (to.lon - from.lon) * fraction };
}

/** Inserts displaced points between distant waypoints, so that the route is not a row of straight segments. */
function addBends(waypoints: Point[], random: Random): Point[] {
  const points = listSegments(waypoints).flatMap(({ from, to }) => {
    const miles = calculateMiles(from, to);
    const stepCount = Math.max(2, Math.round(miles / MILES_PER_BEND));
    return Array.from({ length: stepCount }, (_, step) =>
      step === 0 ? from : offsetPoint(interpolatePoint(from, to, step / stepCount), (0.16 * miles) / stepCount, random),
    );
  });
  return [...points, ...waypoints.slice(-1)];
}

/** Returns a Catmull-Rom spline that passes through every entry of `waypoints`. */
export function buildRoute(waypoints: Point[], random: Random): Point[] {
  const points = addBends(waypoints, random);
  const spline = listSegments(points).flatMap(({ from, to }, index) => {
    const previous = points[index - 1] ?? from;
    const next = points[index + 2] ?? to;
    return Array.from({ length: SMOOTHING_STEPS }, (_, step) => {
      const t = step / SMOOTHING_STEPS;
      const evaluateAxis = (axis: keyof Point) =>
        from[axis] +
        0.5 * t * (to[axis] - previous[axis]) +
        0.5 * t ** 2 * (2 * previous[axis] - 5 * from[axis] + 4 * to[axis] - next[axis]) +
        0.5 * t ** 3 * (3 * from[axis] - previous[axis] - 3 * to[axis] + next[axis]);
      return { lat: evaluateAxis('lat'), lon: evaluateAxis('lon') };
    });
  });
  return [...spline, ...points.slice(-1)];
}

/** Returns the point at `fraction` (0 to 1) of the length of `route`. */
export function findPointAlong(route: Point[], fraction: number): Point {
  const segments = listSegments(route).map(({ from, to }) => ({ from, to, miles: calculateMiles(from, to) }));
  let remainingMiles = fraction * segments.reduce((sum, segment) => sum + segment.miles, 0);
  for (const { from, to, miles } of segments) {
    if (remainingMiles < miles) return interpolatePoint(from, to, remainingMiles / miles);
    remainingMiles -= miles;
  }
  throw new RangeError(`fraction must be below 1, received ${fraction}`);
}
