import { describe, expect, it } from 'vitest';
import { openMapData } from '../src/map/map-data.js';
import { startTestServer } from './support/test-server.js';

const { anonymous, url } = await startTestServer();

const fetchBytes = async (path) => Buffer.from(await (await fetch(url + path)).arrayBuffer());

describe('TileJSON', () => {
  it.each([
    ['basemap', 'pbf', 9],
    ['relief', 'webp', 5],
  ])('describes the %s archive with an absolute tile URL', async (name, extension, maxzoom) => {
    const response = await anonymous.get(`/map/${name}.json`).expect(200);

    expect(response.body).toMatchObject({
      tiles: [`${url}/map/${name}/{z}/{x}/{y}.${extension}`],
      minzoom: 0,
      maxzoom,
    });
  });
});

describe('tiles', () => {
  it('serves the vector tile that holds a town', async () => {
    expect((await fetchBytes('/map/basemap/9/127/186.pbf')).includes('Norwalk')).toBe(true);
  });

  it('serves relief as WebP', async () => {
    expect((await fetchBytes('/map/relief/4/3/5.webp')).toString('ascii', 8, 12)).toBe('WEBP');
  });

  it('answers 204 beyond the highest zoom of the archive', async () => {
    await anonymous.get('/map/basemap/14/4067/5967.pbf').expect(204);
  });

  it.each(['1/2/0', '27/0/0', '-1/0/0', '1/0.5/0', 'a/b/c'])('rejects the tile address %s', async (address) => {
    await anonymous.get(`/map/basemap/${address}.pbf`).expect(400);
  });
});

describe('glyphs', () => {
  it('serves a bundled range', async () => {
    expect((await fetchBytes('/map/glyphs/Noto%20Sans%20Medium/0-255.pbf')).includes('0-255')).toBe(true);
  });

  it.each(['Noto%20Sans%20Medium/8448-8703', 'Unknown/0-255', '..%2F..%2Fdata/0-255'])(
    'answers %s, which is not bundled, with an empty 200',
    async (path) => {
      await anonymous.get(`/map/glyphs/${path}.pbf`).expect(200).expect('Content-Length', '0');
    },
  );
});

it('uses every bundled font in a text layer of the offline style', async () => {
  const response = await anonymous.get('/map/offline-style.json').expect(200);

  const textLayers = response.body.layers.filter((layer) => layer.layout['text-field']);
  expect(textLayers.flatMap((layer) => layer.layout['text-font']).sort()).toEqual([
    'Noto Sans Italic',
    'Noto Sans Medium',
    'Noto Sans Regular',
  ]);
});

it.each(['basemap.json', 'basemap/0/0/0.pbf', 'glyphs/Noto%20Sans%20Regular/0-255.pbf', 'offline-style.json'])(
  'lets clients cache /map/%s',
  async (path) => {
    await anonymous.get(`/map/${path}`).expect('Cache-Control', 'public, max-age=86400');
  },
);

describe('BASEMAP_PATH', () => {
  it('replaces the bundled basemap', async () => {
    const mapData = await openMapData('data/shaded-relief.pmtiles');

    expect(mapData.basemap.header.maxZoom).toBe(5);
  });

  it.each(['data/missing.pmtiles', 'data/README.md'])('names %s when it is not an archive', async (path) => {
    await expect(openMapData(path)).rejects.toThrow(`Cannot read the PMTiles archive ${path}`);
  });
});
