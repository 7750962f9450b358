import type { ApiSchemas } from '@/lib/api/types';
import type { Tone } from '@/lib/theme/colors';

export type CuratorCampground = ApiSchemas['CuratorCampground'];
export type CampgroundState = ApiSchemas['CampgroundState'];

export const CAMPGROUND_STATES = ['draft', 'verified', 'published', 'unpublished'] as const satisfies CampgroundState[];

export const STATE_BADGES = {
  draft: { label: 'Draft', tone: 'neutral' },
  verified: { label: 'Verified', tone: 'info' },
  published: { label: 'Published', tone: 'success' },
  unpublished: { label: 'Unpublished', tone: 'warning' },
} as const satisfies Record<CampgroundState, { label: string; tone: Tone }>;
