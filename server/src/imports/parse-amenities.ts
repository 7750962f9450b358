import type { Campground } from '../catalog/schemas.js';
import type { CampgroundValues } from './columns.js';

type Hookup = Campground['hookup'];

const HOOKUP_PATTERNS: [Hookup, RegExp][] = [
  ['full', /^(full( hook ?ups?)?|fhu|w e s)$/],
  [
    'partial',
    /^(partial( hook ?ups?)?|(electric|power|water)( only)?|water (and )?electric|electric (and )?water|w e)$/,
  ],
  ['none', /^(none|no( hook ?ups?)?|dry( camping)?|primitive)$/],
];

export function parseBoolean(text: string): boolean | undefined {
  if (/^(yes|y|true|t|1|x)$/i.test(text)) return true;
  return /^(no|n|false|f|0)$/i.test(text) ? false : undefined;
}

export function parseHookup(text: string): Hookup | undefined {
  const words = text.toLowerCase().replace(/[ _/&+,-]+/g, ' ');
  return HOOKUP_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0];
}

/** Needs all three utilities: power alone does not tell partial from full. */
export function deriveHookup({ electric, water, sewer }: CampgroundValues): Hookup | undefined {
  const [hasPower, hasWater, hasSewer] = [electric, water, sewer].map(parseBoolean);
  if ([hasPower, hasWater, hasSewer].includes(undefined)) return undefined;
  if (hasPower && hasWater && hasSewer) return 'full';
  return hasPower || hasWater ? 'partial' : 'none';
}
