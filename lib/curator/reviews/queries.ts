import { useInfiniteQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { getData } from '@/lib/api/client';
import { CURATOR_QUERY_KEY, useCuratorApi } from '@/lib/curator/api/useCuratorApi';
import { useCuratorMutation } from '@/lib/curator/api/useCuratorMutation';
import { showToast } from '@/lib/feedback/toast';
import type { ReviewFormValues } from '@/lib/reviews/reviewForm';
import { useReviewerStore } from '@/lib/reviews/reviewerStore';

const PAGE_SIZE = 3;

export function useCuratorReviewPages(id: string) {
  const api = useCuratorApi();
  return useInfiniteQuery({
    queryKey: [CURATOR_QUERY_KEY, 'reviews', id],
    queryFn({ pageParam: cursor }) {
      const params = { path: { id }, query: { cursor, limit: PAGE_SIZE } };
      return getData(api.GET('/campgrounds/{id}/reviews', { params }));
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
}

/** Every attempt sends the same `id`, so a retry after a lost response adds no second review. */
export function useAddCuratorReview(campgroundId: string) {
  const api = useCuratorApi();
  const [id] = useState(randomUUID);
  return useCuratorMutation({
    mutationFn: (values: ReviewFormValues) =>
      getData(api.POST('/curator/reviews', { body: { ...values, id, campgroundId } })),
    onSuccess({ author }) {
      useReviewerStore.setState({ author });
      showToast('Review added.');
    },
    // The form shows the failure beside its button.
    onError: undefined,
  });
}
