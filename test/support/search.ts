import { fireEvent, screen } from 'expo-router/testing-library';
import { advanceTime, launchApp } from './createTestApp';
import { press } from './press';
import { buildCampground, buildTrail } from '../factories/catalog';
import { addSearchRoutes } from '../fakes/searchRoutes';

const wobegon = buildTrail({ name: 'Lake Wobegon Trail', lengthMiles: 65, surface: 'paved' });

export const lakePepin = buildCampground({
  name: 'Lake Pepin Shores',
  lat: 44.45,
  lon: -92.27,
  trailIds: [wobegon.id],
});
export const lakeview = buildCampground({ name: 'Lakeview Camp', lat: 47.45, lon: -116.78, trailIds: [wobegon.id] });
export const tunnelHollow = buildCampground({ name: 'Tunnel Hollow', hookup: 'partial' });

export const LAKE_CITY = { name: 'Lake City', region: 'Minnesota', boundingBox: [-92.4, 44.35, -92.1, 44.55] };
const AMARILLO = { name: 'Amarillo', region: 'Texas', boundingBox: [-101.9, 35.1, -101.7, 35.3] };
const PLACES = [LAKE_CITY, AMARILLO].map((place) => ({ ...place, country: 'US', kind: 'town' }));

/** Launches the app with a small catalog, and opens Search from the tab at `initialUrl`. */
export async function launchSearch(initialUrl = '/') {
  const app = await launchApp({ campgrounds: [lakePepin, lakeview, tunnelHollow], trails: [wobegon] }, initialUrl);
  addSearchRoutes(app.api, app.catalog, PLACES);
  await press('button', 'Search');
  return app;
}

/** Types `text` and stops before any request is sent. */
export async function typeQuery(text: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  await advanceTime();
}

/** Types `text` and waits for the server's answer. */
export async function searchFor(text: string) {
  await typeQuery(text);
  await advanceTime(250);
  await advanceTime();
}

export const queryResult = (name: string) => screen.queryByRole('button', { name: new RegExp(`^${name}, `) });
