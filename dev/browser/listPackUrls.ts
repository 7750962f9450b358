import { MercatorCoordinate } from 'maplibre-gl';
import type { MapRegion } from '@/lib/offline/types';

// Latin and punctuation. MapLibre Native downloads every range.
const GLYPH_RANGES = ['0-255', '256-511', '8192-8447'];

interface OfflineStyle {
  glyphs: string;
  sources: Record<string, { url: string }>;
  layers: { layout: { 'text-font': string[] } }[];
}

interface TileJson {
  tiles: [string];
  maxzoom: number;
}

function listTileUrls({ tiles: [template], maxzoom }: TileJson, { bounds, minZoom, maxZoom }: MapRegion): string[] {
  const [west, south, east, north] = bounds;
  const topLeft = MercatorCoordinate.fromLngLat([west, north]);
  const bottomRight = MercatorCoordinate.fromLngLat([east, south]);
  const urls: string[] = [];
  for (let zoom = minZoom; zoom <= Math.min(maxZoom, maxzoom); zoom++) {
    const scale = 2 ** zoom;
    for (let x = Math.floor(topLeft.x * scale); x < bottomRight.x * scale; x++) {
      for (let y = Math.floor(topLeft.y * scale); y < bottomRight.y * scale; y++) {
        urls.push(template.replace('{z}/{x}/{y}', `${zoom}/${x}/${y}`));
      }
    }
  }
  return urls;
}

/** Lists the glyphs and tiles of `region`. The style and its TileJSON files are read through `load`. */
export async function listPackUrls(region: MapRegion, load: (url: string) => Promise<Response>) {
  const style: OfflineStyle = await (await load(region.styleUrl)).json();
  const tileJsons: TileJson[] = await Promise.all(
    Object.values(style.sources).map(async ({ url }) => (await load(url)).json()),
  );
  const glyphUrls = style.layers.flatMap(({ layout }) =>
    GLYPH_RANGES.map((range) => style.glyphs.replace('{fontstack}/{range}', `${layout['text-font'].join()}/${range}`)),
  );
  return [...glyphUrls, ...tileJsons.flatMap((tileJson) => listTileUrls(tileJson, region))];
}
