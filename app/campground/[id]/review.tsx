import { CampgroundSubscreen } from '@/components/campground/CampgroundSubscreen';
import { PremiumGate } from '@/components/paywall/PremiumGate';
import { OwnReviewEditor } from '@/components/reviews/OwnReviewEditor';

export default function OwnReviewScreen() {
  return (
    <CampgroundSubscreen title="Your review">
      {(campground) => (
        <PremiumGate title="Share your stay" message="Premium members can read and write reviews.">
          <OwnReviewEditor campground={campground} />
        </PremiumGate>
      )}
    </CampgroundSubscreen>
  );
}
