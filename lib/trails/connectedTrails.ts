const MAX_CONNECTED_TRAILS = 50;

interface LinkedTrail {
  connectedTrailIds: string[];
}

/**
 * Returns the trails reachable from `directTrailIds` in breadth-first order, at most MAX_CONNECTED_TRAILS. Ids are
 * visited in sorted order, so every device reaches the same trails when the limit applies.
 */
export function findConnectedTrails<Trail extends LinkedTrail>(
  directTrailIds: string[],
  trailsById: Map<string, Trail>,
): Trail[] {
  const trails: Trail[] = [];
  // A Set iterates in insertion order and includes later additions, so it is both the queue and the visited set.
  const queuedIds = new Set([...directTrailIds].sort());
  for (const id of queuedIds) {
    const trail = trailsById.get(id);
    if (!trail) continue;
    trails.push(trail);
    if (trails.length === MAX_CONNECTED_TRAILS) break;
    [...trail.connectedTrailIds].sort().forEach((connectedId) => queuedIds.add(connectedId));
  }
  return trails;
}

/** Sums in whole hundredths of a mile, because a float sum of 0.2, 16.4 and 3.4 is less than 20. */
export function sumTrailMiles(trails: { lengthMiles: number }[]): number {
  return trails.reduce((total, trail) => total + Math.round(trail.lengthMiles * 100), 0) / 100;
}
