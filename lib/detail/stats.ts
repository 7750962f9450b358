import { HOOKUPS } from '@/lib/catalog/hookups';
import type { CatalogEntry, Trail } from '@/lib/catalog/types';
import { formatDistance } from '@/lib/format/distance';
import type { Units } from '@/lib/preferences/preferencesStore';
import { TONES, type ColorName } from '@/lib/theme/colors';
import type { IconName } from '@/lib/theme/icons';
import { SURFACE_LABELS } from '@/lib/trails/surfaces';

export interface Stat {
  value: string;
  caption: string;
  /** The sentence that screen readers announce. */
  description: string;
  color?: ColorName;
  icon?: IconName;
  /** Set for a phrase that is too long for a figure. */
  isPhrase?: boolean;
}

function buildLengthStat(miles: number, units: Units, caption: string): Stat {
  const distance = formatDistance(miles, units);
  return { value: `~${distance}`, caption, description: `${caption}: about ${distance}`, color: 'accent' };
}

export function listCampgroundStats({ campground, connectedMiles }: CatalogEntry, units: Units): Stat[] {
  const { shortLabel, label, icon, tone } = HOOKUPS[campground.hookup];
  const restroom = campground.accessibleRestroom
    ? ({ value: 'Yes', icon: 'wheelchair' } as const)
    : ({ value: 'Not confirmed', color: 'textSecondary', isPhrase: true } as const);
  return [
    buildLengthStat(connectedMiles, units, 'Connected trail'),
    { value: shortLabel, caption: 'Hookups', description: label, icon, color: TONES[tone].foreground },
    { ...restroom, caption: 'Accessible restroom', description: `Accessible restroom: ${restroom.value}` },
  ];
}

export function listTrailStats(trail: Trail, connectedMiles: number, units: Units): Stat[] {
  const surface = SURFACE_LABELS[trail.surface];
  const stats = [
    buildLengthStat(trail.lengthMiles, units, 'Length'),
    { value: surface, caption: 'Surface', description: `Surface: ${surface}`, isPhrase: true },
  ];
  if (trail.connectedTrailIds.length === 0) return stats;
  return [...stats, { ...buildLengthStat(connectedMiles, units, 'With connections'), color: 'text' }];
}
