import { CampgroundSubscreen } from '@/components/campground/CampgroundSubscreen';
import { PremiumGate } from '@/components/paywall/PremiumGate';
import { AllReviews } from '@/components/reviews/AllReviews';

export default function ReviewsScreen() {
  return (
    <CampgroundSubscreen title="Reviews">
      {(campground) => (
        <PremiumGate title="Hear it from other riders" message="Premium opens every review of every campground.">
          <AllReviews campground={campground} />
        </PremiumGate>
      )}
    </CampgroundSubscreen>
  );
}
