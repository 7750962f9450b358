import type { Tone } from '@/lib/theme/colors';
import type { IconName } from '@/lib/theme/icons';
import type { Campground } from './types';

export type Hookup = Campground['hookup'];

export const HOOKUP_TYPES = ['full', 'partial', 'none'] as const satisfies Hookup[];

interface HookupPresentation {
  shortLabel: string;
  label: string;
  summary: string;
  explanation: string;
  icon: IconName;
  tone: Tone;
}

/** A hookup type always appears as color, icon and word together, so that it reads without color vision. */
export const HOOKUPS = {
  full: {
    shortLabel: 'Full',
    label: 'Full hookups',
    summary: 'Water, power and sewer',
    explanation: 'Plug in, hook up the hose and drain your tanks without leaving your site.',
    icon: 'plug',
    tone: 'success',
  },
  partial: {
    shortLabel: 'Partial',
    label: 'Partial hookups',
    summary: 'Power or water',
    explanation: 'Some sites have both, but none has sewer, so plan on a dump station.',
    icon: 'flash',
    tone: 'info',
  },
  none: {
    shortLabel: 'None',
    label: 'No hookups',
    summary: 'Dry camping',
    explanation: 'Arrive with fresh water and charged batteries, your e-bike’s too.',
    icon: 'tent',
    tone: 'earth',
  },
} as const satisfies Record<Hookup, HookupPresentation>;
