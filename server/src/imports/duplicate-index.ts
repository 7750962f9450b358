import { distance } from '@turf/distance';
import { DUPLICATE_RADIUS_KM } from '../campgrounds/location.js';
import { createNameKey } from './name-key.js';

/** Wider than DUPLICATE_RADIUS_KM, so a duplicate lies in the same latitude band or an adjacent one. */
const BAND_DEGREES = 0.005;

export interface NamedPoint {
  name: string;
  lat: number;
  lon: number;
}

/** Finds campgrounds that have the same name and lie within DUPLICATE_RADIUS_KM of each other. */
export class DuplicateIndex<Entry extends NamedPoint> {
  private readonly entriesByKey = new Map<string, Entry[]>();

  addEntry(entry: Entry): void {
    const key = `${getBand(entry)} ${createNameKey(entry.name)}`;
    this.entriesByKey.set(key, [...(this.entriesByKey.get(key) ?? []), entry]);
  }

  findDuplicate(point: NamedPoint): Entry | undefined {
    const nameKey = createNameKey(point.name);
    return [0, -1, 1]
      .flatMap((offset) => this.entriesByKey.get(`${getBand(point) + offset} ${nameKey}`) ?? [])
      .find(({ lat, lon }) => distance([lon, lat], [point.lon, point.lat]) <= DUPLICATE_RADIUS_KM);
  }
}

function getBand({ lat }: NamedPoint): number {
  return Math.floor(lat / BAND_DEGREES);
}
