import { router } from 'expo-router';
import { useState } from 'react';
import { TextActionRow } from '@/components/detail/TextActionRow';
import { ReportReviewSheet } from '@/components/reports/ReportReviewSheet';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import type { Campground } from '@/lib/catalog/types';
import { formatCount } from '@/lib/format/count';
import { useOwnReview } from '@/lib/reviews/reviewQueries';
import { useVisibleReviews } from '@/lib/reviews/reviewerStore';
import type { Review } from '@/lib/reviews/types';
import { RatingOverview } from './RatingOverview';
import { ReviewWithAction } from './ReviewWithAction';
import { WriteReviewButton } from './WriteReviewButton';

/** The rating and the newest reviews of a full-tier campground. They come from the catalog, so they show offline. */
export function ReviewsSection({ campground }: { campground: Campground }) {
  const { id, ratingCount, latestReviews = [] } = campground;
  const ownReview = useOwnReview(id).data;
  const reviews = useVisibleReviews(latestReviews);
  const [reportedReview, setReportedReview] = useState<Review | null>(null);

  const writeButton = <WriteReviewButton campgroundId={id} hasOwnReview={Boolean(ownReview)} variant="text" />;

  return (
    <Section title="Reviews" action={writeButton}>
      <Card layout="rows">
        <RatingOverview campground={campground} />
        {reviews.map((review) => (
          <ReviewWithAction
            key={review.id}
            review={review}
            isOwn={review.id === ownReview?.id}
            onReport={setReportedReview}
          />
        ))}
        {ratingCount > latestReviews.length && (
          <TextActionRow
            label={`See all ${formatCount(ratingCount, 'review')}`}
            onPress={() => router.push(`/campground/${id}/reviews`)}
          />
        )}
      </Card>
      <ReportReviewSheet review={reportedReview} onClose={() => setReportedReview(null)} />
    </Section>
  );
}
