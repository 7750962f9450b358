import { createCuratorApp } from './curator';
import { buildCuratorCampground } from '../factories/curatorCampground';
import { buildCuratorTrail } from '../factories/curatorTrail';
import { addTrailRoutes } from '../fakes/trailRoutes';

export const EXISTING_TRAIL = buildCuratorTrail({ name: 'Root River Trail' });

export const buildRejection = (status: number, code: string, message: string, fieldErrors?) => ({
  rejection: { status, code, message, fieldErrors },
});

/** Opens the editor on a campground that has `overrides`, or on a new one without them. */
export async function launchEditor(overrides?: Parameters<typeof buildCuratorCampground>[0]) {
  const campground = overrides && buildCuratorCampground(overrides);
  const app = createCuratorApp(campground ? [campground] : []);
  addTrailRoutes(app.api, app.catalog, [EXISTING_TRAIL]);
  await app.launch(`/curator/campground/${campground?.id ?? 'new'}`);
  return { ...app, getSavedCampground: () => [...app.campgrounds.values()][0] };
}
