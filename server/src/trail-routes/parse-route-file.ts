import { gpx } from '@tmcw/togeojson';
import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import type { Position } from 'geojson';
import { z } from 'zod';
import { InputFileError } from '../input-files/input-file-error.js';
import { listFeatures, listGeometries, parseJson } from '../input-files/read-geojson.js';

const linesSchema = z.array(
  z.array(z.tuple([z.number().min(-180).max(180), z.number().min(-90).max(90)], z.unknown())),
);

/** Returns every line of a GPX or GeoJSON file as `[lon, lat]` positions. */
export function parseRouteFile(file: Buffer): Position[][] {
  const text = new TextDecoder().decode(file).trim();
  if (!/^[<{]/.test(text)) throw new InputFileError('Choose a GPX or GeoJSON file.');
  const features = listFeatures(text.startsWith('<') ? parseGpx(text) : parseJson(text));

  const coordinates = listGeometries(features).flatMap((geometry) => {
    if (geometry.type === 'LineString') return [geometry.coordinates];
    return geometry.type === 'MultiLineString' ? geometry.coordinates : [];
  });
  const lines = linesSchema.safeParse(coordinates);
  if (!lines.success) {
    throw new InputFileError(
      'This file has coordinates that aren’t longitude and latitude. Export it in WGS 84 (EPSG:4326).',
    );
  }
  return lines.data.map((line) => line.map(([lon, lat]) => [lon, lat]));
}

function parseGpx(text: string) {
  const document = parseXml(text);
  if (document.documentElement?.localName !== 'gpx') {
    throw new InputFileError('This XML file isn’t GPX. Choose a GPX or GeoJSON file.');
  }
  const { features } = gpx(document);
  // Route planners export one path as both a track and a route, which would double its length.
  const tracks = features.filter((feature) => feature.properties?._gpxType === 'trk');
  return { features: tracks.length > 0 ? tracks : features };
}

function parseXml(text: string) {
  try {
    return new DOMParser({ onError: onErrorStopParsing }).parseFromString(text, 'text/xml');
  } catch {
    throw new InputFileError('This GPX file is damaged or incomplete. Export it again.');
  }
}
