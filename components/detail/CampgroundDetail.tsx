import { useDeferredValue } from 'react';
import { BookmarkButton } from '@/components/bookmarks/BookmarkButton';
import { ContactSection } from '@/components/contact/ContactSection';
import { CampgroundActions } from '@/components/directions/CampgroundActions';
import { HoursSection } from '@/components/hours/HoursSection';
import { ReportProblemButton } from '@/components/reports/ReportProblemButton';
import { ReviewsSection } from '@/components/reviews/ReviewsSection';
import { IconButton } from '@/components/ui/IconButton';
import type { CatalogEntry } from '@/lib/catalog/types';
import { listLockedCampgroundItems } from '@/lib/detail/lockedItems';
import { shareCampground } from '@/lib/detail/shareCampground';
import { useUnits } from '@/lib/preferences/preferencesStore';
import { CampgroundOverview } from './CampgroundOverview';
import { HeaderImage } from './HeaderImage';
import { HeaderImageLayout } from './HeaderImageLayout';
import { HookupSection } from './HookupSection';
import { LocationSection } from './LocationSection';
import { PremiumContent } from './PremiumContent';
import { RideSection } from './RideSection';

/** `isListed` is false for the stored summary of a bookmark whose campground has left the catalog. */
export function CampgroundDetail({ entry, isListed }: { entry: CatalogEntry; isListed: boolean }) {
  const units = useUnits();
  const { campground } = entry;
  // The first frame holds only what fits on screen.
  const isFirstFrame = useDeferredValue(false, true);

  return (
    <HeaderImageLayout
      title={campground.name}
      image={<HeaderImage campground={campground} isListed={isListed} />}
      actions={
        <>
          {isListed && (
            <IconButton
              icon="share-outline"
              label="Share"
              variant="floating"
              onPress={() => void shareCampground(entry, units)}
            />
          )}
          <BookmarkButton entry={entry} variant="floating" />
        </>
      }
      footer={<CampgroundActions campground={campground} />}
    >
      <CampgroundOverview entry={entry} isListed={isListed} />
      <RideSection entry={entry} />
      {!isFirstFrame && (
        <>
          <HookupSection campground={campground} />
          {isListed && (
            <PremiumContent lockedItems={listLockedCampgroundItems(campground)}>
              <HoursSection campground={campground} />
              <ContactSection owner={campground} trails={entry.directTrails} />
              <ReviewsSection campground={campground} />
            </PremiumContent>
          )}
          <LocationSection campground={campground} />
          {isListed && <ReportProblemButton campground={campground} />}
        </>
      )}
    </HeaderImageLayout>
  );
}
