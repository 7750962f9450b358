import type { Pool } from 'pg';
import { runCatalogWrite } from '../../src/catalog/version-queries.js';
import { upsertNearbyPlaces } from '../../src/nearby/queries.js';
import { buildCampgrounds } from './campgrounds.js';
import { buildNearbyPlaces } from './nearby-places.js';
import { renderPhotoVariants } from './photos.js';
import { insertCampgrounds, insertPhotos, insertReports, insertTrails } from './queries.js';
import { readTowns } from './towns.js';
import { buildTrails } from './trails.js';

/**
 * Fills an empty catalog in one transaction. The trails are real; everything else is invented. Every run gives the same
 * ids and content, with dates relative to the time of the run.
 */
export async function seedSampleCatalog(pool: Pool): Promise<void> {
  const trails = buildTrails(readTowns());
  const campgrounds = buildCampgrounds(trails);
  const photoVariants = await renderPhotoVariants();
  await runCatalogWrite(pool, async (client, version) => {
    await insertTrails(client, trails, version);
    await insertCampgrounds(client, campgrounds, version);
    await insertPhotos(client, campgrounds, photoVariants);
    await insertReports(client);
    await upsertNearbyPlaces(client, campgrounds.flatMap(buildNearbyPlaces));
  });
}
