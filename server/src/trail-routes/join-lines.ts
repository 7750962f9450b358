import type { Position } from 'geojson';

/**
 * Joins lines that share an endpoint. OpenStreetMap splits one trail into hundreds of ways, whose
 * endpoints alone would exceed the point limit of a route.
 */
export function joinLines(lines: Position[][]): Position[][] {
  const linesByEndpoint = new Map<string, Position[][]>();
  for (const line of lines) {
    for (const endpoint of [String(line[0]), String(line.at(-1))]) {
      const touchingLines = linesByEndpoint.get(endpoint) ?? [];
      touchingLines.push(line);
      linesByEndpoint.set(endpoint, touchingLines);
    }
  }

  const remainingLines = new Set(lines);

  function appendTouchingLines(path: Position[]): void {
    for (;;) {
      const endpoint = String(path.at(-1));
      const nextLine = linesByEndpoint.get(endpoint)?.pop();
      if (!nextLine) return;
      if (!remainingLines.delete(nextLine)) continue;
      const orientedLine = String(nextLine[0]) === endpoint ? nextLine : [...nextLine].reverse();
      for (const position of orientedLine.slice(1)) path.push(position);
    }
  }

  const paths: Position[][] = [];
  for (const line of lines) {
    if (!remainingLines.delete(line)) continue;
    const path = [...line];
    appendTouchingLines(path);
    appendTouchingLines(path.reverse());
    paths.push(path.reverse());
  }
  return paths;
}
