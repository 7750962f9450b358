/** Formats a position to about one meter, in the form that maps apps and GPS units accept. */
export function formatCoordinates({ lat, lon }: { lat: number; lon: number }): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
