import type { Coordinates } from '@/lib/map/types';

/** Formats a position to about one meter, in the form that maps apps and GPS units accept. */
export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

/** Formats one coordinate to about 10 cm, without the locale, so that a URL or a form can parse it. */
export function formatDegrees(degrees: number): string {
  return String(Number(degrees.toFixed(6)));
}
