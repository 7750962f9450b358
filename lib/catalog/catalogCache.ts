import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import type { Catalog } from './types';

const MANIFEST_KEY = 'catalog';
const CHUNK_KEY_PREFIX = 'catalog:';
const FORMAT_VERSION = 1;

// Android reads at most about 2 MB per value. The largest possible record is about 20 KB.
const RECORDS_PER_CHUNK = 80;

const chunksSchema = z.array(z.object({ key: z.string(), length: z.number() }));

const manifestSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  version: z.number(),
  tier: z.enum(['summary', 'full']),
  lastSync: z.iso.datetime(),
  campgroundChunks: chunksSchema,
  trailChunks: chunksSchema,
});

type Chunks = z.infer<typeof chunksSchema>;
type Manifest = z.infer<typeof manifestSchema>;

/** The chunks that each record array was read from or written to. An unchanged array is not written again. */
const chunksByRecords = new WeakMap<unknown[], Chunks>();

async function readChunks<Item>(chunks: Chunks): Promise<Item[]> {
  if (chunks.length === 0) return [];
  const valuesByKey = new Map(await AsyncStorage.multiGet(chunks.map((chunk) => chunk.key)));
  const records = chunks.flatMap(({ key, length }) => {
    const value = valuesByKey.get(key);
    if (value?.length !== length) throw new Error(`Catalog chunk "${key}" does not have length ${length}`);
    return JSON.parse(value) as Item[];
  });
  chunksByRecords.set(records, chunks);
  return records;
}

async function writeChunks(records: unknown[]): Promise<Chunks> {
  const storedKeys = new Set(await AsyncStorage.getAllKeys());
  const knownChunks = chunksByRecords.get(records);
  if (knownChunks?.every((chunk) => storedKeys.has(chunk.key))) return knownChunks;

  const chunks: Chunks = [];
  for (let start = 0; start < records.length; start += RECORDS_PER_CHUNK) {
    const key = CHUNK_KEY_PREFIX + randomUUID();
    const value = JSON.stringify(records.slice(start, start + RECORDS_PER_CHUNK));
    await AsyncStorage.setItem(key, value);
    chunks.push({ key, length: value.length });
  }
  chunksByRecords.set(records, chunks);
  return chunks;
}

/** Returns null when the manifest is missing or corrupt. Rejects when storage fails. */
async function readManifest(): Promise<Manifest | null> {
  const value = await AsyncStorage.getItem(MANIFEST_KEY);
  try {
    return manifestSchema.parse(JSON.parse(value ?? ''));
  } catch {
    return null;
  }
}

async function deleteUnreferencedChunks(): Promise<void> {
  const manifest = await readManifest();
  const chunks = manifest ? [...manifest.campgroundChunks, ...manifest.trailChunks] : [];
  const referencedKeys = new Set(chunks.map((chunk) => chunk.key));
  const keys = await AsyncStorage.getAllKeys();
  const unreferencedKeys = keys.filter((key) => key.startsWith(CHUNK_KEY_PREFIX) && !referencedKeys.has(key));
  if (unreferencedKeys.length > 0) await AsyncStorage.multiRemove(unreferencedKeys);
}

/** Returns the cached catalog, or null when it is missing or unreadable, in which case it is downloaded again. */
export async function readCatalogCache(): Promise<Catalog | null> {
  try {
    const manifest = await readManifest();
    if (!manifest) return null;
    const { version, tier, lastSync } = manifest;
    return {
      version,
      tier,
      lastSync,
      campgrounds: await readChunks(manifest.campgroundChunks),
      trails: await readChunks(manifest.trailChunks),
    };
  } catch {
    return null;
  }
}

/**
 * Replaces the cached catalog. `multiSet` is not atomic on iOS, so the records go under new keys and one manifest write
 * switches to them: a failure at any point leaves the previous catalog readable. Calls must not overlap.
 */
export async function writeCatalogCache({ campgrounds, trails, ...metadata }: Catalog): Promise<void> {
  try {
    const manifest: Manifest = {
      formatVersion: FORMAT_VERSION,
      ...metadata,
      campgroundChunks: await writeChunks(campgrounds),
      trailChunks: await writeChunks(trails),
    };
    await AsyncStorage.setItem(MANIFEST_KEY, JSON.stringify(manifest));
  } finally {
    await deleteUnreferencedChunks();
  }
}
