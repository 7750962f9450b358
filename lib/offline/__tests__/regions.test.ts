import { calculateDistanceMiles } from '@/lib/map/geometry';
import { buildAreaRegion, buildOverviewRegion } from '@/lib/offline/regions';

const API_URL = 'https://api.example.com';
const RELIEF_MAX_ZOOM = 5;
const point = { lat: 43.83, lon: -90.62 };

it.each([buildOverviewRegion(API_URL), buildAreaRegion(API_URL, point)])(
  'starts the pack $key at a zoom that the relief has',
  (region) => {
    expect(region.minZoom).toBeLessThanOrEqual(RELIEF_MAX_ZOOM);
  },
);

it('covers at least 24 miles in each direction at latitude 55', () => {
  const [lon, lat] = [-113.049, 54.951];
  const [west, south, east, north] = buildAreaRegion(API_URL, { lat, lon }).bounds;

  const edges = [
    [west, lat],
    [east, lat],
    [lon, south],
    [lon, north],
  ];

  expect(Math.min(...edges.map((edge) => calculateDistanceMiles([lon, lat], edge)))).toBeGreaterThanOrEqual(24);
});

it('keeps the key when a pin moves slightly', () => {
  expect(buildAreaRegion(API_URL, { lat: 43.831, lon: -90.621 }).key).toBe(buildAreaRegion(API_URL, point).key);
});

it('changes the key with the server address, since packs are looked up by URL', () => {
  expect(buildAreaRegion('https://other.example.com', point).key).not.toBe(buildAreaRegion(API_URL, point).key);
});

it('keeps the bounds inside the projection', () => {
  expect(buildAreaRegion(API_URL, { lat: 84.9, lon: 179.9 }).bounds).toEqual([179.2, 84.5, 180, 85]);
});
