import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CampgroundHeading } from '@/components/campground/CampgroundHeading';
import { ReportReviewSheet } from '@/components/reports/ReportReviewSheet';
import { ActionBar } from '@/components/ui/ActionBar';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import type { Campground } from '@/lib/catalog/types';
import { useIsOnline } from '@/lib/network/connectivity';
import { useOwnReview, useReviewPages } from '@/lib/reviews/reviewQueries';
import { useVisibleReviews } from '@/lib/reviews/reviewerStore';
import type { Review } from '@/lib/reviews/types';
import { GUTTER, SPACING } from '@/lib/theme/tokens';
import { RatingOverview } from './RatingOverview';
import { ReviewWithAction } from './ReviewWithAction';
import { WriteReviewButton } from './WriteReviewButton';

/** Every review, a page at a time. The catalog's newest reviews stand in until the first page arrives. */
export function AllReviews({ campground }: { campground: Campground }) {
  const isOnline = useIsOnline();
  const pages = useReviewPages(campground.id);
  const ownReview = useOwnReview(campground.id).data;
  const reviews = useVisibleReviews(pages.data ?? campground.latestReviews ?? []);
  const [reportedReview, setReportedReview] = useState<Review | null>(null);

  function loadNextPage() {
    if (pages.hasNextPage && !pages.isFetching && !pages.isError) void pages.fetchNextPage();
  }

  function renderFooter() {
    if (pages.isError && !pages.isFetching) {
      const retry = pages.isFetchNextPageError ? pages.fetchNextPage : pages.refetch;
      const action = { label: 'Try again', onPress: () => void retry() };
      return isOnline ? (
        <Notice tone="error" message="Couldn’t load more reviews." action={action} />
      ) : (
        <Notice icon="cloud-offline-outline" message="More reviews need a connection." action={action} />
      );
    }
    return pages.isPending || pages.hasNextPage ? <Skeleton label="Loading reviews" height={120} count={2} /> : null;
  }

  return (
    <>
      <FlashList
        testID="review-list"
        data={reviews}
        keyExtractor={(review) => review.id}
        extraData={ownReview}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <Card layout="rows">
              <ReviewWithAction review={item} isOwn={item.id === ownReview?.id} onReport={setReportedReview} />
            </Card>
          </View>
        )}
        // The default anchors the first visible review, which would scroll a newly posted one out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={loadNextPage}
        ListHeaderComponent={
          <View style={styles.header}>
            <CampgroundHeading campground={campground} />
            <Card layout="rows">
              <RatingOverview campground={campground} />
            </Card>
          </View>
        }
        ListFooterComponent={renderFooter()}
        contentContainerStyle={styles.content}
      />
      <ActionBar>
        <WriteReviewButton campgroundId={campground.id} hasOwnReview={Boolean(ownReview)} variant="primary" />
      </ActionBar>
      <ReportReviewSheet review={reportedReview} onClose={() => setReportedReview(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.lg, paddingHorizontal: GUTTER, paddingTop: SPACING.sm },
  header: { gap: SPACING.lg, paddingBottom: SPACING.md },
  item: { paddingBottom: SPACING.md },
});
