import { readFile } from 'node:fs/promises';
import { Command } from 'commander';
import { importNearbyPlaces } from '../nearby/import-places.js';
import { readCsvPlaces, readOsmPlaces } from '../nearby/read-places.js';
import { runWithPool } from './run-with-pool.js';

export const importNearbyCommand = new Command('import-nearby')
  .description('import nearby places from CSV or OpenStreetMap GeoJSON')
  .argument('<file>', 'a .geojson or .json file; any other file is read as CSV')
  .option('--replace', 'delete all stored places first, in the same transaction', false)
  .action(async (filePath: string, { replace }: { replace: boolean }) => {
    const file = await readFile(filePath);
    const records = /\.(geo)?json$/i.test(filePath) ? readOsmPlaces(file) : readCsvPlaces(file);
    const onInvalidRecord = (source: string, error: string) => console.error(`${source}: ${error}`);
    const { savedCount, duplicateCount, invalidCount } = await runWithPool((pool) =>
      importNearbyPlaces(pool, records, { replace, onInvalidRecord }),
    );
    console.log(`Added or updated: ${savedCount}. Duplicate: ${duplicateCount}. Invalid: ${invalidCount}.`);
  });
