import type { Request, Response } from 'express';
import { defineRoute } from '../http/route.js';
import { buildOfflineStyle } from './offline-style.js';
import { glyphParamsSchema, mapStyleSchema, tileJsonSchema, tileParamsSchema } from './schemas.js';

const ATTRIBUTION = '© OpenStreetMap contributors, Natural Earth, GeoNames';
const MAX_AGE_SECONDS = 24 * 60 * 60;
const PROTOBUF_TYPE = 'application/x-protobuf';

const TILESETS = [
  { name: 'basemap', operationName: 'Basemap', extension: 'pbf', contentType: PROTOBUF_TYPE },
  { name: 'relief', operationName: 'Relief', extension: 'webp', contentType: 'image/webp' },
] as const;

const getMapUrl = (request: Request) => `${request.protocol}://${request.host}/map`;

/** MapLibre keeps drawing an expired response while offline, unless it was sent with `must-revalidate`. */
const allowCaching = (response: Response) => response.set('Cache-Control', `public, max-age=${MAX_AGE_SECONDS}`);

const tilesetRoutes = TILESETS.flatMap(({ name, operationName, extension, contentType }) => [
  defineRoute(
    {
      method: 'get',
      path: `/map/${name}.json`,
      operationId: `get${operationName}TileJson`,
      summary: `Describe the ${name} tiles`,
      access: 'public',
      response: tileJsonSchema,
    },
    ({ request, response }, { mapData }) => {
      const { header } = mapData[name];
      allowCaching(response);
      return {
        tilejson: '2.2.0',
        tiles: [`${getMapUrl(request)}/${name}/{z}/{x}/{y}.${extension}`],
        minzoom: header.minZoom,
        maxzoom: header.maxZoom,
        bounds: [header.minLon, header.minLat, header.maxLon, header.maxLat],
        attribution: ATTRIBUTION,
      };
    },
  ),
  defineRoute(
    {
      method: 'get',
      path: `/map/${name}/{z}/{x}/{y}.${extension}`,
      operationId: `get${operationName}Tile`,
      summary: `Get a ${name} tile, or 204 where there is none`,
      access: 'public',
      params: tileParamsSchema,
      contentType,
    },
    async ({ params, response }, { mapData }) => {
      const { readTile, contentEncoding } = mapData[name];
      const tile = await readTile(params.z, params.x, params.y);
      allowCaching(response);
      if (!tile) return response.status(204).end();
      if (contentEncoding) response.set('Content-Encoding', contentEncoding);
      return response.type(contentType).send(tile);
    },
  ),
]);

export const mapRoutes = [
  ...tilesetRoutes,
  defineRoute(
    {
      method: 'get',
      path: '/map/glyphs/{fontstack}/{range}.pbf',
      operationId: 'getGlyphs',
      summary: 'Get a glyph range, which is empty when it is not bundled',
      access: 'public',
      params: glyphParamsSchema,
      contentType: PROTOBUF_TYPE,
    },
    ({ params, response }, { mapData }) => {
      // An error response would make MapLibre drop every layer of the tile that needs the range.
      const glyphs = mapData.fonts.get(params.fontstack)?.get(`${params.range}.pbf`) ?? Buffer.alloc(0);
      allowCaching(response).type(PROTOBUF_TYPE).send(glyphs);
    },
  ),
  defineRoute(
    {
      method: 'get',
      path: '/map/offline-style.json',
      operationId: 'getOfflineStyle',
      summary: 'List the sources and fonts of an offline pack',
      access: 'public',
      response: mapStyleSchema,
    },
    ({ request, response }, { mapData }) => {
      allowCaching(response);
      return buildOfflineStyle(getMapUrl(request), [...mapData.fonts.keys()]);
    },
  ),
];
