import type { Campground } from '@/lib/catalog/types';
import { formatCount } from '@/lib/format/count';
import type { IconName } from '@/lib/theme/icons';

/** A premium section, with what it holds as far as the summary tier tells. */
export interface LockedItem {
  icon: IconName;
  title: string;
  subtitle: string;
}

export const LOCKED_TRAIL_ITEMS: LockedItem[] = [
  { icon: 'document-text-outline', title: 'Description', subtitle: 'What the ride is like' },
  { icon: 'call-outline', title: 'Phone and website', subtitle: 'For passes, closures and conditions' },
];

export function buildLockedPhotos({ photoCount }: Campground): LockedItem {
  const subtitle = photoCount > 0 ? formatCount(photoCount, 'photo') : 'None yet for this campground';
  return { icon: 'images-outline', title: 'Photos', subtitle };
}

export function listLockedCampgroundItems(campground: Campground): LockedItem[] {
  const { ratingCount } = campground;
  return [
    buildLockedPhotos(campground),
    {
      icon: 'chatbubbles-outline',
      title: 'Reviews',
      subtitle: ratingCount > 0 ? formatCount(ratingCount, 'review') : 'None yet. Write the first one.',
    },
    { icon: 'time-outline', title: 'Opening hours', subtitle: 'Open-now status and season' },
    { icon: 'call-outline', title: 'Phone and website', subtitle: 'For the campground and its trails' },
  ];
}
