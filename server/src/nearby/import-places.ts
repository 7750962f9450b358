import type { Pool } from 'pg';
import { runInTransaction } from '../db/transaction.js';
import { deleteNearbyPlaces, upsertNearbyPlaces, vacuumNearbyPlaces } from './queries.js';
import type { PlaceRecord } from './read-places.js';
import type { NearbyPlaceInput } from './schemas.js';

const BATCH_SIZE = 2_000;

interface ImportOptions {
  /** Deletes every stored place in the same transaction. */
  replace: boolean;
  onInvalidRecord: (source: string, error: string) => void;
}

interface ImportCounts {
  savedCount: number;
  duplicateCount: number;
  invalidCount: number;
}

/** Imports the valid `records` in one transaction. Throws, and changes nothing, when none is valid. */
export async function importNearbyPlaces(
  pool: Pool,
  records: AsyncIterable<PlaceRecord> | Iterable<PlaceRecord>,
  { replace, onInvalidRecord }: ImportOptions,
): Promise<ImportCounts> {
  const counts = await runInTransaction(pool, async (client) => {
    if (replace) await deleteNearbyPlaces(client);
    let [validCount, savedCount, invalidCount] = [0, 0, 0];
    const batch: NearbyPlaceInput[] = [];
    for await (const record of records) {
      if ('error' in record) {
        invalidCount += 1;
        onInvalidRecord(record.source, record.error);
        continue;
      }
      validCount += 1;
      batch.push(record.value);
      if (batch.length === BATCH_SIZE) savedCount += await upsertNearbyPlaces(client, batch.splice(0));
    }
    if (validCount === 0) throw new Error('The file has no valid place. Nothing was changed.');
    savedCount += await upsertNearbyPlaces(client, batch);
    return { savedCount, duplicateCount: validCount - savedCount, invalidCount };
  });
  await vacuumNearbyPlaces(pool);
  return counts;
}
