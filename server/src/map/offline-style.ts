/**
 * Returns a style that is never drawn: it lists what MapLibre Native puts into an offline pack. MapLibre downloads
 * every source, but only the fonts of symbol layers that have a `text-field`, so each font gets such a layer. The
 * sources must equal those of the app's style, because the pack is looked up by URL and tile size.
 */
export function buildOfflineStyle(mapUrl: string, fontNames: string[]) {
  return {
    version: 8,
    glyphs: `${mapUrl}/glyphs/{fontstack}/{range}.pbf`,
    sources: {
      basemap: { type: 'vector', url: `${mapUrl}/basemap.json` },
      relief: { type: 'raster', url: `${mapUrl}/relief.json`, tileSize: 512 },
    },
    layers: fontNames.map((fontName) => ({
      id: fontName,
      type: 'symbol',
      source: 'basemap',
      'source-layer': 'places',
      layout: { 'text-field': ['get', 'name'], 'text-font': [fontName] },
    })),
  };
}
