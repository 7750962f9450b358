import type { ApiSchemas } from '@/lib/api/types';

export type CuratorTrail = ApiSchemas['CuratorTrail'];
export type TrailListItem = ApiSchemas['CuratorTrailListItem'];

/** What the trail form edits. The route and the links are saved by requests of their own. */
export type TrailFields = Pick<CuratorTrail, 'name' | 'description' | 'lengthMiles' | 'surface' | 'phone' | 'website'>;
