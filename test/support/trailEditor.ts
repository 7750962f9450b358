import { advanceTime } from './createTestApp';
import { createCuratorApp, fillField } from './curator';
import { press } from './press';
import { buildCuratorTrail } from '../factories/curatorTrail';
import { addTrailRoutes } from '../fakes/trailRoutes';

export const spur = buildCuratorTrail({ name: 'Depot Spur', lengthMiles: 2, description: '', campgroundCount: 3 });
export const river = buildCuratorTrail({ name: 'River Trail', lengthMiles: 20 });

export async function launchWithTrails(path: string, initialTrails = [spur, river]) {
  const app = createCuratorApp();
  const trails = addTrailRoutes(app.api, app.catalog, initialTrails);
  await app.launch(path);
  await advanceTime();
  const getLastUpdate = () => app.api.getRequests('put', '/curator/trails/{id}').at(-1).body;
  return { ...app, trails, getLastUpdate };
}

export const openEditor = () => launchWithTrails(`/curator/trail/${spur.id}`);

export async function fillRequiredFields() {
  await fillField('Name', 'Root River Trail');
  await fillField('Length in miles', '42');
  await press('radio', 'Paved');
}
