import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { getData, useApi } from '@/lib/api/client';
import { syncCatalog } from '@/lib/catalog/syncCatalog';
import { PREMIUM_QUERY_KEY } from '@/lib/entitlements/premiumQueryKey';
import { showToast } from '@/lib/feedback/toast';
import type { ReviewFormValues } from './reviewForm';
import { useReviewerStore } from './reviewerStore';
import type { Review } from './types';

const OWN_REVIEW_PATH = '/campgrounds/{id}/reviews/mine';

const getPagesKey = (campgroundId: string) => [PREMIUM_QUERY_KEY, 'reviews', campgroundId];
const getOwnReviewKey = (campgroundId: string) => [PREMIUM_QUERY_KEY, 'ownReview', campgroundId];

export function useReviewPages(id: string) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: getPagesKey(id),
    queryFn: ({ pageParam: cursor }) =>
      getData(api.GET('/campgrounds/{id}/reviews', { params: { path: { id }, query: { cursor } } })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.reviews),
  });
}

/** The user's review of the campground `id`. Its data is null when there is none. */
export function useOwnReview(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: getOwnReviewKey(id),
    queryFn: async () => (await getData(api.GET(OWN_REVIEW_PATH, { params: { path: { id } } }))).review,
  });
}

/** Returns a function that shows a saved (or deleted, if null) own review, and the new rating, on every screen. */
function useApplyOwnReview(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return async (review: Review | null) => {
    await queryClient.cancelQueries({ queryKey: getOwnReviewKey(id) });
    queryClient.setQueryData(getOwnReviewKey(id), review);
    void queryClient.invalidateQueries({ queryKey: getPagesKey(id) });
    void syncCatalog(api);
  };
}

export function useSaveOwnReview(id: string) {
  const api = useApi();
  const applyOwnReview = useApplyOwnReview(id);
  return useMutation({
    mutationFn: (body: ReviewFormValues) => getData(api.PUT(OWN_REVIEW_PATH, { params: { path: { id } }, body })),
    async onSuccess(review) {
      useReviewerStore.setState({ author: review.author });
      await applyOwnReview(review);
      showToast('Review saved. Thanks for helping other riders.');
    },
  });
}

export function useDeleteOwnReview(id: string) {
  const api = useApi();
  const applyOwnReview = useApplyOwnReview(id);
  return useMutation({
    mutationFn: () => getData(api.DELETE(OWN_REVIEW_PATH, { params: { path: { id } } })),
    async onSuccess() {
      await applyOwnReview(null);
      showToast('Review deleted.');
    },
  });
}
