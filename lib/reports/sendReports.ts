import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { getData, useApi, type Api } from '@/lib/api/client';
import { showToast } from '@/lib/feedback/toast';
import { hideReview } from '@/lib/reviews/reviewerStore';
import type { Review } from '@/lib/reviews/types';
import type { ReportReason } from './reasons';
import type { ReportFormValues } from './reportForm';

export function useReportCampground(campgroundId: string) {
  const api = useApi();
  // A retry reuses the id, so a report whose response was lost is not filed twice.
  const [id] = useState(randomUUID);
  return useMutation({
    mutationFn: (values: ReportFormValues) => getData(api.POST('/reports', { body: { id, campgroundId, ...values } })),
    onSuccess: () => showToast('Report sent. A curator will take a look.'),
  });
}

/** Hides `review` on this device at once, with or without a connection, and reports it to the curators. */
export function reportReview(api: Api, review: Review, reason: ReportReason): void {
  const body = { id: randomUUID(), campgroundId: review.campgroundId, reviewId: review.id, reason, message: '' };

  function sendReport() {
    getData(api.POST('/reports', { body })).then(
      () => showToast('Review reported and hidden.'),
      () =>
        showToast('Review hidden, but your report wasn’t sent.', {
          tone: 'error',
          action: { label: 'Try again', onPress: sendReport },
        }),
    );
  }

  hideReview(review.id);
  sendReport();
}
