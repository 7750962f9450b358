import type { Queryable } from '../db/pool.js';
import { createNotFoundError } from '../http/errors.js';
import { createPageInfo } from '../http/paging.js';
import { ACTIONS_BY_STATE, findPublishErrors } from './lifecycle.js';
import { findTimeZone } from './location.js';
import {
  countCampgroundsByState,
  findCampground,
  findCampgroundPage,
  findCampgroundState,
  type StoredCampground,
} from './queries.js';
import type { CampgroundListQuery, CampgroundPage, CuratorCampground } from './schemas.js';

function addDerivedFields(campground: StoredCampground): CuratorCampground {
  return {
    ...campground,
    timeZoneOverride: campground.timeZone === findTimeZone(campground) ? null : campground.timeZone,
    publishErrors: findPublishErrors(campground),
    allowedActions: ACTIONS_BY_STATE[campground.state],
  };
}

export async function getCuratorCampground(db: Queryable, id: string): Promise<CuratorCampground> {
  const campground = await findCampground(db, id);
  if (!campground) throw createNotFoundError('campground');
  return addDerivedFields(campground);
}

export async function listCuratorCampgrounds(db: Queryable, query: CampgroundListQuery): Promise<CampgroundPage> {
  const campgrounds = await findCampgroundPage(db, query);
  const stateCounts = await countCampgroundsByState(db, query.q);
  const totalCount = query.state
    ? stateCounts[query.state]
    : Object.values(stateCounts).reduce((sum, count) => sum + count);
  return { campgrounds: campgrounds.map(addDerivedFields), stateCounts, ...createPageInfo(query, totalCount) };
}

/** Throws a 404 unless the campground exists and, for anyone but a curator, is published. */
export async function assertCampgroundVisible(db: Queryable, id: string, role: 'curator' | 'traveller'): Promise<void> {
  const state = await findCampgroundState(db, id);
  if (!state || (state !== 'published' && role !== 'curator')) throw createNotFoundError('campground');
}
