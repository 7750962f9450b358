import { getData, type Api } from '@/lib/api/client';
import type { CuratorTrail, TrailFields } from './types';

function getTrailFields({ name, description, lengthMiles, surface, phone, website }: CuratorTrail): TrailFields {
  return { name, description, lengthMiles, surface, phone, website };
}

export function fetchTrail(api: Api, id: string): Promise<CuratorTrail> {
  return getData(api.GET('/curator/trails/{id}', { params: { path: { id } } }));
}

export function createTrail(api: Api, id: string, fields: TrailFields): Promise<CuratorTrail> {
  return getData(api.POST('/curator/trails', { body: { ...fields, id } }));
}

/**
 * Saves `fields`, which were edited from `baseTrail`. A route or link change also increments the revision without
 * touching these fields, so the latest revision is adopted unless they differ there. Then the server answers 409.
 */
export async function updateTrail(api: Api, baseTrail: CuratorTrail, fields: TrailFields): Promise<CuratorTrail> {
  const { id } = baseTrail;
  const latestTrail = await fetchTrail(api, id);
  const hasSameFields = JSON.stringify(getTrailFields(latestTrail)) === JSON.stringify(getTrailFields(baseTrail));
  const { revision } = hasSameFields ? latestTrail : baseTrail;
  return getData(api.PUT('/curator/trails/{id}', { params: { path: { id } }, body: { ...fields, revision } }));
}

/** Applies the difference between the links of `baseTrail` and `linkedIds`, which keeps others' changes since then. */
export async function updateTrailLinks(api: Api, baseTrail: CuratorTrail, linkedIds: string[]): Promise<CuratorTrail> {
  const { id, connectedTrailIds: baseIds } = baseTrail;
  const latestTrail = await fetchTrail(api, id);
  const connectedTrailIds = [
    ...latestTrail.connectedTrailIds.filter((linkedId) => !baseIds.includes(linkedId) || linkedIds.includes(linkedId)),
    ...linkedIds.filter((linkedId) => !baseIds.includes(linkedId)),
  ];
  const body = { ...getTrailFields(latestTrail), connectedTrailIds, revision: latestTrail.revision };
  return getData(api.PUT('/curator/trails/{id}', { params: { path: { id } }, body }));
}
