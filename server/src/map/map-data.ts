import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { openTileArchive, type TileArchive } from './tile-archive.js';

const DATA_DIRECTORY = fileURLToPath(new URL('../../data', import.meta.url));

export interface MapData {
  basemap: TileArchive;
  relief: TileArchive;
  /** Glyph ranges by font name, then by file name, such as "0-255.pbf". */
  fonts: Map<string, Map<string, Buffer>>;
}

async function readEntries<Entry>(directory: string, readEntry: (path: string) => Promise<Entry>) {
  const entries = new Map<string, Entry>();
  for (const name of await readdir(directory)) entries.set(name, await readEntry(join(directory, name)));
  return entries;
}

export async function openMapData(basemapPath = join(DATA_DIRECTORY, 'north-america.pmtiles')): Promise<MapData> {
  return {
    basemap: await openTileArchive(basemapPath),
    relief: await openTileArchive(join(DATA_DIRECTORY, 'shaded-relief.pmtiles')),
    fonts: await readEntries(join(DATA_DIRECTORY, 'fonts'), (font) => readEntries(font, (range) => readFile(range))),
  };
}
