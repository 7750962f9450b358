import { useState } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { getData } from '@/lib/api/client';
import { useCuratorApi } from '@/lib/curator/api/useCuratorApi';
import { useCuratorMutation } from '@/lib/curator/api/useCuratorMutation';
import { showToast } from '@/lib/feedback/toast';
import type { Review } from '@/lib/reviews/types';

/** Deletes `review` after a confirmation. It fits the `action` slot of a `ReviewRow`. */
export function DeleteReviewButton({ review }: { review: Review }) {
  const api = useCuratorApi();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, isPending } = useCuratorMutation({
    mutationFn: () => getData(api.DELETE('/curator/reviews/{id}', { params: { path: { id: review.id } } })),
    onSuccess: () => showToast('Review deleted'),
  });

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={`Delete review by ${review.author}`}
        color="error"
        disabled={isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Delete this review?"
        message={
          review.isCurator
            ? 'The review and any reports about it will be removed. This can’t be undone.'
            : `The review and any reports about it will be removed, and ${review.author} can’t review this campground again.`
        }
        confirmLabel="Delete review"
        isDestructive
        onConfirm={() => mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
