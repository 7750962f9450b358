import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import { buildPhone, buildWebsite } from './contact.js';
import { buildRoute } from './geometry.js';
import { createRandom } from './random.js';
import { findTownsNear, resolveWaypoints, type Towns } from './towns.js';

const trailRecordSchema = z.object({
  name: z.string(),
  lengthMiles: z.coerce.number(),
  surface: z.enum(['paved', 'hard', 'mixed', 'unpaved']),
  scenery: z.enum(['alpine', 'autumn', 'desert', 'lake', 'river']),
  areaCode: z.string(),
  waypoints: z.string(),
  connections: z.string(),
  description: z.string(),
});

export type SampleTrail = ReturnType<typeof buildTrails>[number];
export type Scenery = SampleTrail['scenery'];

const getTrailId = (name: string) => createRandom(`trail id:${name}`).nextUuid();

/** The trails in trails.csv are real, with approximate lengths; their routes are drawn through their towns. */
export function buildTrails(towns: Towns) {
  const records = parse(readFileSync(new URL('trails.csv', import.meta.url)), { columns: true });
  return z
    .array(trailRecordSchema)
    .parse(records)
    .map(({ waypoints, connections, ...trail }) => {
      const random = createRandom(`trail:${trail.name}`);
      const route = buildRoute(resolveWaypoints(waypoints, towns), random);
      return {
        ...trail,
        id: getTrailId(trail.name),
        route,
        nearbyTowns: findTownsNear(route, towns),
        connectedTrailIds: connections.split('; ').filter(Boolean).map(getTrailId),
        phone: random.nextBoolean(0.7) ? buildPhone(trail.areaCode, random) : null,
        website: buildWebsite(trail.name),
      };
    });
}
