import type { Queryable } from '../db/pool.js';
import type { GazetteerPlace, readPostalCodes } from './gazetteer-files.js';

/** Keeps each statement far below the pool's timeouts, also on a busy server. */
const BATCH_SIZE = 5_000;

interface Gazetteer {
  places: GazetteerPlace[];
  postalCodes: ReturnType<typeof readPostalCodes>;
  checksum: string;
}

/** Locks the checksum until the transaction ends, so that a concurrent load waits and then finds the new one. */
export async function lockChecksum(db: Queryable): Promise<string | undefined> {
  await db.query('LOCK gazetteer_checksums');
  const { rows } = await db.query<{ checksum: string }>('SELECT checksum FROM gazetteer_checksums');
  return rows[0]?.checksum;
}

export async function replaceGazetteer(db: Queryable, { places, postalCodes, checksum }: Gazetteer): Promise<void> {
  // The index entries collect in the pending list and are merged once at the end, which is faster than one by one.
  await db.query(`
    SET LOCAL gin_pending_list_limit = '64MB';
    SET LOCAL work_mem = '64MB';
    DELETE FROM gazetteer_places; DELETE FROM gazetteer_postal_codes; DELETE FROM gazetteer_checksums;`);
  // In name order, the rows that match one prefix share a few pages.
  const sortedPlaces = places.toSorted((first, second) => first.name.localeCompare(second.name));
  for (let offset = 0; offset < places.length; offset += BATCH_SIZE) {
    await db.query(
      `INSERT INTO gazetteer_places (kind, name, region, country, lat, lon, population, bounds)
     SELECT * FROM json_to_recordset($1) AS place (
       kind text, name text, region text, country text, lat float8, lon float8, population integer, bounds float8[])`,
      [JSON.stringify(sortedPlaces.slice(offset, offset + BATCH_SIZE))],
    );
  }
  await db.query(
    'INSERT INTO gazetteer_postal_codes SELECT * FROM json_populate_recordset(NULL::gazetteer_postal_codes, $1)',
    [JSON.stringify(postalCodes)],
  );
  await db.query('INSERT INTO gazetteer_checksums VALUES ($1)', [checksum]);
  await db.query(`
    SELECT gin_clean_pending_list('gazetteer_places_search_keys_idx');
    ANALYZE gazetteer_places, gazetteer_postal_codes;`);
}
