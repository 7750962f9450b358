import polyline from '@mapbox/polyline';
import { describe, expect, it } from 'vitest';
import { createCampground, createTrail } from './support/factories.js';
import { startTestServer } from './support/test-server.js';

const { anonymous, curator, pool } = await startTestServer();

/** 0.1 degrees of latitude, which is 6.91 miles. */
const LINE = [
  [-90, 45],
  [-90, 45.1],
];
const OTHER_LINE = [
  [-91, 45],
  [-91, 45.1],
];
const GPX_TRACK =
  '<trk><trkseg><trkpt lat="45" lon="-90"><ele>300</ele></trkpt><trkpt lat="45.1" lon="-90"/></trkseg></trk>';
const GPX_ROUTE = '<rte><rtept lat="45" lon="-90"/><rtept lat="45.1" lon="-90"/></rte>';

const buildGpx = (content) => `<?xml version="1.0"?><gpx xmlns="http://www.topografix.com/GPX/1/1">${content}</gpx>`;
const buildGeoJson = (...coordinates) => JSON.stringify({ type: 'MultiLineString', coordinates });
const buildWindingLine = (lon) =>
  Array.from({ length: 2_000 }, (_value, index) => [lon + Math.sin(index / 20) / 100, 45 + index / 10_000]);
const decodeRoute = (trail) => trail.routePolylines.map((encoded) => polyline.toGeoJSON(encoded).coordinates);

async function uploadRoute(content, trailId = undefined) {
  trailId ??= (await createTrail(pool)).id;
  return curator.post(`/curator/trails/${trailId}/route`).attach('file', Buffer.from(content), 'route');
}

describe('POST /curator/trails/{id}/route', () => {
  const geometry = { type: 'LineString', coordinates: LINE };
  const feature = { type: 'Feature', properties: null, geometry };

  it.each([
    ['a GPX track', buildGpx(GPX_TRACK)],
    ['a GPX route', buildGpx(GPX_ROUTE)],
    ['a GPX file with one path as both track and route', buildGpx(GPX_ROUTE + GPX_TRACK)],
    ['a GPX file with a byte order mark', `\ufeff${buildGpx(GPX_TRACK)}`],
    ['a GeoJSON geometry', JSON.stringify(geometry)],
    ['a GeoJSON Feature', JSON.stringify(feature)],
    ['a GeoJSON GeometryCollection', JSON.stringify({ type: 'GeometryCollection', geometries: [geometry] })],
    [
      'a FeatureCollection that repeats a line',
      JSON.stringify({ type: 'FeatureCollection', features: [feature, feature] }),
    ],
  ])('stores the line of %s', async (_description, content) => {
    const { body } = await uploadRoute(content);

    expect(decodeRoute(body.trail)).toEqual([LINE]);
  });

  it('keeps separate parts separate', async () => {
    const { body } = await uploadRoute(buildGeoJson(LINE, OTHER_LINE));

    expect(decodeRoute(body.trail)).toEqual([LINE, OTHER_LINE]);
  });

  it('joins parts that share an endpoint, whatever their order and direction', async () => {
    const [first, second, third, fourth] = [45, 45.1, 45.2, 45.3].map((lat) => [-90, lat]);

    const { body } = await uploadRoute(buildGeoJson([second, third], [fourth, third], [first, second]));

    expect(decodeRoute(body.trail)).toEqual([[first, second, third, fourth]]);
  });

  it('measures the parts without the gaps between them', async () => {
    const { body } = await uploadRoute(buildGeoJson(LINE, OTHER_LINE));

    expect(body.routeLengthMiles).toBe(13.82);
  });

  it("leaves the trail's length as the curator set it", async () => {
    const trail = await createTrail(pool, { lengthMiles: 42 });

    const { body } = await uploadRoute(buildGeoJson(LINE), trail.id);

    expect(body.trail.lengthMiles).toBe(42);
  });

  it('simplifies to just under 300 points across all parts', async () => {
    const { body } = await uploadRoute(buildGeoJson(buildWindingLine(-90), buildWindingLine(-91)));

    expect(decodeRoute(body.trail).flat().length).toSatisfy((pointCount) => pointCount > 240 && pointCount <= 300);
  });

  it('simplifies a long zigzag without overflowing the stack', async () => {
    const zigzag = Array.from({ length: 20_000 }, (_value, index) => [-90 + index / 10_000, 45 + (index % 2) / 100]);

    const { status } = await uploadRoute(buildGeoJson(zigzag));

    expect(status).toBe(200);
  });

  it('increments the revision once when an upload is repeated', async () => {
    const trail = await createTrail(pool);
    await uploadRoute(buildGeoJson(LINE), trail.id);

    const { body } = await uploadRoute(buildGeoJson(LINE), trail.id);

    expect(body.trail.revision).toBe(2);
  });

  it("delivers the route in a traveller's next sync", async () => {
    const { trailIds } = await createCampground(pool);
    const { body: snapshot } = await anonymous.get('/catalog');
    await uploadRoute(buildGeoJson(LINE), trailIds[0]);

    const { body: delta } = await anonymous.get(`/catalog?since=${snapshot.version}`);

    expect(delta.trails.map(decodeRoute)).toEqual([[LINE]]);
  });

  it.each([
    ['a file of another type', 'name,lat,lon', 'Choose a GPX or GeoJSON file.'],
    ['KML', '<kml></kml>', 'isn’t GPX'],
    ['truncated GPX', buildGpx(GPX_TRACK).slice(0, -30), 'damaged'],
    ['truncated GeoJSON', buildGeoJson(LINE).slice(0, -3), 'damaged'],
    ['JSON that is not GeoJSON', '{"elements":[]}', 'isn’t valid GeoJSON'],
    ['waypoints only', buildGpx('<wpt lat="45" lon="-90"/>'), 'no line'],
    ['a line of zero length', buildGeoJson([LINE[0], LINE[0]]), 'no line'],
    [
      'projected coordinates',
      buildGeoJson([
        [500000, 4900000],
        [500100, 4900100],
      ]),
      'WGS 84',
    ],
    [
      'too many parts',
      buildGeoJson(
        ...Array.from({ length: 101 }, (_value, lon) => [
          [lon, 1],
          [lon, 2],
        ]),
      ),
      '101 separate lines',
    ],
  ])('rejects %s', async (_description, content, expectedMessage) => {
    const response = await uploadRoute(content);

    expect(response).toMatchObject({ status: 400, body: { message: expect.stringContaining(expectedMessage) } });
  });

  it('rejects a file over 5 MB', async () => {
    const { status } = await uploadRoute(Buffer.alloc(5 * 1024 * 1024 + 1));

    expect(status).toBe(413);
  });

  it('answers 404 for an unknown trail', async () => {
    const { status } = await uploadRoute(buildGeoJson(LINE), crypto.randomUUID());

    expect(status).toBe(404);
  });
});

describe('DELETE /curator/trails/{id}/route', () => {
  it('removes the route', async () => {
    const trail = await createTrail(pool, {
      routePolylines: [
        polyline.encode([
          [45, -90],
          [45.1, -90],
        ]),
      ],
    });

    const { body } = await curator.delete(`/curator/trails/${trail.id}/route`).expect(200);

    expect(body).toMatchObject({ routePolylines: [], revision: 2 });
  });
});
