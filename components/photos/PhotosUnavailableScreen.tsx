import { PremiumContent } from '@/components/detail/PremiumContent';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import type { Campground } from '@/lib/catalog/types';
import { buildLockedPhotos } from '@/lib/detail/lockedItems';

/** Replaces the viewer when a link leads to photos that are locked, still syncing or removed. */
export function PhotosUnavailableScreen({ campground }: { campground: Campground }) {
  return (
    <Screen>
      <ScreenHeader title={campground.name} />
      <ScreenScrollView>
        <PremiumContent lockedItems={[buildLockedPhotos(campground)]}>
          <EmptyState
            illustration="lake"
            title="No photos yet"
            message="Curators haven’t added any for this campground."
          />
        </PremiumContent>
      </ScreenScrollView>
    </Screen>
  );
}
