import { CampgroundHeading } from '@/components/campground/CampgroundHeading';
import { LoadError } from '@/components/ui/LoadError';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Skeleton } from '@/components/ui/Skeleton';
import type { Campground } from '@/lib/catalog/types';
import { useOwnReview } from '@/lib/reviews/reviewQueries';
import { ReviewForm } from './ReviewForm';

/** Loads the user's review before showing the form, because saving replaces it. */
export function OwnReviewEditor({ campground }: { campground: Campground }) {
  const { data: review, error, refetch } = useOwnReview(campground.id);
  if (review !== undefined) return <ReviewForm campground={campground} review={review} />;
  if (error) return <LoadError title="Couldn’t open your review" error={error} onRetry={refetch} />;
  return (
    <ScreenScrollView>
      <CampgroundHeading campground={campground} />
      <Skeleton label="Loading your review" height={96} count={3} />
    </ScreenScrollView>
  );
}
