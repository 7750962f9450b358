import { createReadStream } from 'node:fs';
import { arrayBuffer } from 'node:stream/consumers';
import { Compression, PMTiles, SharedPromiseCache, type Source } from 'pmtiles';

const CONTENT_ENCODINGS: Partial<Record<Compression, string>> = {
  [Compression.Gzip]: 'gzip',
  [Compression.Brotli]: 'br',
  [Compression.Zstd]: 'zstd',
};

export type TileArchive = Awaited<ReturnType<typeof openTileArchive>>;

function createFileSource(path: string): Source {
  return {
    getKey: () => path,
    getBytes: async (start, length) => ({
      data: await arrayBuffer(createReadStream(path, { start, end: start + length - 1 })),
    }),
  };
}

export async function openTileArchive(path: string) {
  // Tiles are sent as they are stored, with a Content-Encoding header, so their decompression is skipped.
  const archive = new PMTiles(createFileSource(path), new SharedPromiseCache(), async (bytes) => bytes);
  const header = await archive.getHeader().catch((error: Error) => {
    throw new Error(`Cannot read the PMTiles archive ${path}: ${error.message}`);
  });

  /** Returns undefined where the archive has no tile. */
  async function readTile(z: number, x: number, y: number): Promise<Buffer | undefined> {
    const tile = await archive.getZxy(z, x, y);
    return tile && Buffer.from(tile.data);
  }

  return { header, contentEncoding: CONTENT_ENCODINGS[header.tileCompression], readTile };
}
