import { PremiumGate } from '@/components/paywall/PremiumGate';
import { AllReviews } from '@/components/reviews/AllReviews';
import { CampgroundSubscreen } from '@/components/reviews/CampgroundSubscreen';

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
