import polyline from '@mapbox/polyline';
import { length } from '@turf/length';
import type { MultiLineString, Position } from 'geojson';
import { InputFileError } from '../input-files/input-file-error.js';
import { joinLines } from './join-lines.js';
import { MAX_ROUTE_POINTS, simplifyLines } from './simplify-lines.js';

/** Each part keeps its 2 endpoints at any tolerance, so this leaves a third of the points for shape. */
const MAX_ROUTE_PARTS = MAX_ROUTE_POINTS / 3;
const POLYLINE_PRECISION = 5;

interface Route {
  routePolylines: string[];
  /** Measured before simplification, which shortens curves. */
  routeLengthMiles: number;
}

/** Simplifies `lines` to at most MAX_ROUTE_POINTS in total and encodes each part. */
export function buildRoute(lines: Position[][]): Route {
  const parts = joinLines(removeDuplicateLines(lines.filter(hasExtent)));
  if (parts.length === 0) {
    throw new InputFileError('This file has no line. Choose a file with a track or a route.');
  }
  if (parts.length > MAX_ROUTE_PARTS) {
    throw new InputFileError(
      `This file has ${parts.length} separate lines, and a route can have up to ${MAX_ROUTE_PARTS}. Export only this trail.`,
    );
  }
  const geometry: MultiLineString = { type: 'MultiLineString', coordinates: parts };
  const miles = length({ type: 'Feature', properties: null, geometry }, { units: 'miles' });
  return {
    routePolylines: simplifyLines(parts, miles).map((coordinates) =>
      polyline.fromGeoJSON({ type: 'LineString', coordinates }, POLYLINE_PRECISION),
    ),
    routeLengthMiles: Math.round(miles * 100) / 100,
  };
}

function hasExtent(line: Position[]): boolean {
  return line.some((position) => String(position) !== String(line[0]));
}

/** A way that belongs to two relations is exported twice, and would count twice in the length. */
function removeDuplicateLines(lines: Position[][]): Position[][] {
  return [...new Map(lines.map((line) => [String(line), line])).values()];
}
