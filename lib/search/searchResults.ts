import type { ApiSchemas } from '@/lib/api/types';
import { formatTown } from '@/lib/catalog/formatTown';
import { HOOKUPS } from '@/lib/catalog/hookups';
import type { Campground, CatalogIndex, Trail } from '@/lib/catalog/types';
import { formatCount } from '@/lib/format/count';
import { formatDistance, formatDistanceValue } from '@/lib/format/distance';
import { joinDetails } from '@/lib/format/joinDetails';
import type { Bounds } from '@/lib/map/types';
import type { Units } from '@/lib/preferences/preferencesStore';
import type { Tone } from '@/lib/theme/colors';
import type { IconName } from '@/lib/theme/icons';
import { SURFACE_LABELS } from '@/lib/trails/surfaces';
import type { PlaceTarget, SearchTarget } from './searchTarget';

type Place = ApiSchemas['GeocodeResult'];

/** One row of the Search screen. */
export interface SearchResult {
  target: SearchTarget;
  title: string;
  subtitle: string;
  icon: IconName;
  tone?: Tone;
}

/** What the rows show beyond a record's own fields. */
export interface ResultContext {
  index: CatalogIndex;
  campgroundCountsByTrailId: Map<string, number>;
  units: Units;
}

/** Keeps a figure and its unit on one line. */
const preventWrapping = (text: string) => text.replaceAll(' ', '\u00a0');

/** A campground that is not cached yet has no connected length. */
export function buildCampgroundResult(campground: Campground, { index, units }: ResultContext): SearchResult {
  const { label, icon, tone } = HOOKUPS[campground.hookup];
  const entry = index.entriesById.get(campground.id);
  const length = entry && preventWrapping(`~${formatDistanceValue(entry.connectedMiles, units)} trail ${units}`);
  return {
    target: { type: 'campground', id: campground.id },
    title: campground.name,
    subtitle: joinDetails([formatTown(campground), label, length]),
    icon,
    tone,
  };
}

export function buildTrailResult(trail: Trail, { campgroundCountsByTrailId, units }: ResultContext): SearchResult {
  const campgroundCount = campgroundCountsByTrailId.get(trail.id) ?? 0;
  return {
    target: { type: 'trail', id: trail.id },
    title: trail.name,
    subtitle: joinDetails([
      formatDistance(trail.lengthMiles, units),
      SURFACE_LABELS[trail.surface],
      campgroundCount > 0 && preventWrapping(formatCount(campgroundCount, 'campground')),
    ]),
    icon: 'bicycle',
  };
}

function describePlace({ kind, region, country }: Place): string {
  if (kind === 'region') return country === 'CA' ? 'Canada' : 'United States';
  if (kind === 'postal_code') return joinDetails([region, 'ZIP code']);
  return joinDetails([region, kind === 'neighborhood' && 'Neighborhood']);
}

export function toPlaceTarget(place: Place): PlaceTarget {
  return {
    type: 'place',
    id: [place.name, ...place.boundingBox].join(),
    name: place.name,
    description: describePlace(place),
    // The generated type cannot express the schema's fixed length of 4.
    bounds: place.boundingBox as Bounds,
  };
}

export function buildPlaceResult(target: PlaceTarget): SearchResult {
  return { target, title: target.name, subtitle: target.description, icon: 'location-outline' };
}

/** Returns null for a campground or a trail that has left the catalog. */
export function buildRecentResult(target: SearchTarget, context: ResultContext): SearchResult | null {
  if (target.type === 'place') return buildPlaceResult(target);
  if (target.type === 'trail') {
    const trail = context.index.trailsById.get(target.id);
    return trail ? buildTrailResult(trail, context) : null;
  }
  const entry = context.index.entriesById.get(target.id);
  return entry ? buildCampgroundResult(entry.campground, context) : null;
}
