import { convertMiles } from '@/lib/format/distance';
import type { Units } from '@/lib/preferences/preferencesStore';
import { getMilesPerPoint } from './camera';
import type { MapCamera } from './types';

const MAX_BAR_WIDTH = 72;

/** Returns the longest scale bar that fits MAX_BAR_WIDTH and spans 1, 2 or 5 times a power of ten. */
export function calculateScaleBar(camera: MapCamera, units: Units): { label: string; width: number } {
  const unitsPerPoint = convertMiles(getMilesPerPoint(camera), units);
  const maxLength = unitsPerPoint * MAX_BAR_WIDTH;
  const magnitude = 10 ** Math.floor(Math.log10(maxLength));
  const length = magnitude * ([5, 2].find((step) => step * magnitude <= maxLength) ?? 1);
  return { label: `${length.toLocaleString('en-US')} ${units}`, width: length / unitsPerPoint };
}
