import { router } from 'expo-router';
import { RatingSummary } from '@/components/campground/RatingSummary';
import { DeleteReviewButton } from '@/components/curator/reports/DeleteReviewButton';
import { ReviewRow } from '@/components/reviews/ReviewRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import type { CuratorCampground } from '@/lib/curator/campgrounds/states';
import { useCuratorReviewPages } from '@/lib/curator/reviews/queries';

export function CuratorReviewsSection({ campground }: { campground: CuratorCampground }) {
  const { id, rating, ratingCount, latestReviews } = campground;
  const query = useCuratorReviewPages(id);
  const reviews = query.data?.pages.flatMap((page) => page.reviews) ?? latestReviews;
  return (
    <Section title="Reviews" action={<RatingSummary rating={rating} ratingCount={ratingCount} />}>
      <Card layout="rows">
        <ListRow
          title="Add a curator’s review"
          titleVariant="headline"
          titleColor="accent"
          leading={<IconTile icon="star-outline" tone="accent" />}
          onPress={() => router.push(`/curator/campground/${id}/review`)}
        />
        {reviews.map((review) => (
          <ReviewRow key={review.id} review={review} action={<DeleteReviewButton review={review} />} />
        ))}
      </Card>
      {query.isError && (
        <Notice
          tone="error"
          message="Couldn’t load all reviews."
          action={{ label: 'Try again', onPress: () => void query.refetch() }}
        />
      )}
      {query.hasNextPage && (
        <Button
          label="Show more reviews"
          variant="secondary"
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Section>
  );
}
