import { updateCampgroundVersion } from '../../src/campgrounds/queries.js';
import { runCatalogWrite } from '../../src/catalog/version-queries.js';

const convertToSnakeCase = (name) => name.replaceAll(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

async function insertRow(client, table, fields) {
  const columns = Object.keys(fields).map(convertToSnakeCase);
  const placeholders = columns.map((_column, index) => `$${index + 1}`);
  await client.query(`INSERT INTO ${table} (${columns}) VALUES (${placeholders})`, Object.values(fields));
}

/** Inserts a trail. `overrides` are columns in camelCase. */
export async function createTrail(pool, overrides = {}) {
  const trail = { id: crypto.randomUUID(), name: 'Root River Trail', lengthMiles: 42, surface: 'paved', ...overrides };
  await runCatalogWrite(pool, (client, catalogVersion) => insertRow(client, 'trails', { ...trail, catalogVersion }));
  return trail;
}

/** Inserts a campground that is published and has one new trail, unless `state` or `trailIds` say otherwise. */
export async function createCampground(pool, { trailIds = undefined, hours = [], ...overrides } = {}) {
  trailIds ??= [(await createTrail(pool)).id];
  const campground = {
    id: crypto.randomUUID(),
    name: 'Riverbend Campground',
    lat: 43.7167,
    lon: -91.9771,
    town: 'Lanesboro',
    region: 'MN',
    country: 'US',
    hookup: 'full',
    timeZone: 'America/Chicago',
    state: 'published',
    verifiedAt: overrides.state === 'draft' ? null : '2026-06-01T12:00:00.000Z',
    ...overrides,
  };
  await runCatalogWrite(pool, async (client, catalogVersion) => {
    await insertRow(client, 'campgrounds', { ...campground, hours: JSON.stringify(hours), catalogVersion });
    for (const trailId of trailIds)
      await insertRow(client, 'campground_trails', { campgroundId: campground.id, trailId });
  });
  return { ...campground, trailIds };
}

/** Inserts a traveller's review. */
export async function createReview(pool, campgroundId, overrides = {}) {
  const id = crypto.randomUUID();
  const review = { id, campgroundId, purchaserId: id, rating: 4, text: 'Quiet sites.', author: 'Pat', ...overrides };
  await runCatalogWrite(pool, async (client, version) => {
    await insertRow(client, 'reviews', review);
    await updateCampgroundVersion(client, campgroundId, version);
  });
  return review;
}
