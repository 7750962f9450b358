import type { Pool } from 'pg';
import type { Queryable } from '../db/pool.js';
import { runInTransaction } from '../db/transaction.js';
import { calculateGazetteerChecksum, readPlaces, readPostalCodes } from './gazetteer-files.js';

async function replaceGazetteer(db: Queryable, checksum: string): Promise<void> {
  await db.query(`
    SET LOCAL statement_timeout = '10min';
    SET LOCAL gin_pending_list_limit = '64MB';
    SET LOCAL work_mem = '64MB';
    DELETE FROM gazetteer_places; DELETE FROM gazetteer_postal_codes; DELETE FROM gazetteer_checksums;`);
  // In name order, the rows that match one prefix share a few pages.
  await db.query(
    `INSERT INTO gazetteer_places (kind, name, region, country, lat, lon, population, bounds)
     SELECT * FROM json_to_recordset($1) AS place (
       kind text, name text, region text, country text, lat float8, lon float8, population integer, bounds float8[])
     ORDER BY name`,
    [JSON.stringify(readPlaces())],
  );
  await db.query(
    'INSERT INTO gazetteer_postal_codes SELECT * FROM json_populate_recordset(NULL::gazetteer_postal_codes, $1)',
    [JSON.stringify(readPostalCodes())],
  );
  await db.query('INSERT INTO gazetteer_checksums VALUES ($1)', [checksum]);
  await db.query(`
    SELECT gin_clean_pending_list('gazetteer_places_search_keys_idx');
    ANALYZE gazetteer_places, gazetteer_postal_codes;`);
}

/** Copies the bundled gazetteer into the database, unless it is current there. Returns whether it was copied. */
export function loadGazetteer(pool: Pool): Promise<boolean> {
  const checksum = calculateGazetteerChecksum();
  return runInTransaction(pool, async (client) => {
    // A concurrent load waits here, and then finds the checksum.
    await client.query('LOCK gazetteer_checksums');
    const { rowCount } = await client.query('SELECT FROM gazetteer_checksums WHERE checksum = $1', [checksum]);
    if (rowCount === 0) await replaceGazetteer(client, checksum);
    return rowCount === 0;
  });
}
