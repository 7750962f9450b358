import { useQueryClient } from '@tanstack/react-query';
import { getCampgroundQueryKey } from '@/lib/curator/campgrounds/queries';
import type { CuratorCampground } from '@/lib/curator/campgrounds/states';
import type { Photo } from '@/lib/photos/types';

/** Returns a function that shows the result of a photo write without waiting for the campground's refetch. */
export function useCachePhotos(campgroundId: string) {
  const queryClient = useQueryClient();
  return function cachePhotos(updatePhotos: (photos: Photo[]) => Photo[]) {
    queryClient.setQueryData<CuratorCampground>(
      getCampgroundQueryKey(campgroundId),
      (campground) => campground && { ...campground, photos: updatePhotos(campground.photos) },
    );
  };
}
