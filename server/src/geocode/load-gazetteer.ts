import type { Pool } from 'pg';
import { runInTransaction } from '../db/transaction.js';
import { calculateGazetteerChecksum, readPlaces, readPostalCodes } from './gazetteer-files.js';
import { lockChecksum, replaceGazetteer } from './load-queries.js';

/** Copies the bundled gazetteer into the database, unless it is current there. Returns whether it was copied. */
export function loadGazetteer(pool: Pool): Promise<boolean> {
  const checksum = calculateGazetteerChecksum();
  return runInTransaction(pool, async (client) => {
    if ((await lockChecksum(client)) === checksum) return false;
    await replaceGazetteer(client, { places: readPlaces(), postalCodes: readPostalCodes(), checksum });
    return true;
  });
}
