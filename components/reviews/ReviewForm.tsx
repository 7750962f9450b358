import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { CampgroundHeading } from '@/components/campground/CampgroundHeading';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormFooter } from '@/components/ui/FormFooter';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { getSubmitErrorMessage } from '@/lib/api/getSubmitErrorMessage';
import type { Campground } from '@/lib/catalog/types';
import { reviewFormSchema } from '@/lib/reviews/reviewForm';
import { useDeleteOwnReview, useSaveOwnReview } from '@/lib/reviews/reviewQueries';
import { useReviewerStore } from '@/lib/reviews/reviewerStore';
import type { Review } from '@/lib/reviews/types';
import { ReviewFields } from './ReviewFields';

/** Writes the user's review, or edits and deletes `review` when there is one. */
export function ReviewForm({ campground, review }: { campground: Campground; review: Review | null }) {
  const lastAuthor = useReviewerStore((state) => state.author);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(reviewFormSchema),
    defaultValues: { rating: review?.rating ?? 0, text: review?.text ?? '', author: review?.author ?? lastAuthor },
  });
  const saveMutation = useSaveOwnReview(campground.id);
  const deleteMutation = useDeleteOwnReview(campground.id);
  const latestMutation = deleteMutation.submittedAt > saveMutation.submittedAt ? deleteMutation : saveMutation;
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  return (
    <>
      <ScreenScrollView>
        <CampgroundHeading campground={campground} />
        <ReviewFields control={control} />
        {review && (
          <Button
            variant="destructive"
            icon="trash-outline"
            label="Delete review"
            disabled={latestMutation.isPending}
            onPress={() => setIsConfirmingDelete(true)}
          />
        )}
      </ScreenScrollView>
      <FormFooter
        submitLabel={review ? 'Save changes' : 'Post review'}
        onSubmit={handleSubmit((values) => saveMutation.mutate(values))}
        status={latestMutation.status}
        errorMessage={getSubmitErrorMessage(latestMutation.error, formState.errors)}
        hasChanges={formState.isDirty}
      />
      <ConfirmSheet
        isOpen={isConfirmingDelete}
        title="Delete your review?"
        message="Your rating and text will be removed for everyone."
        confirmLabel="Delete"
        isDestructive
        onConfirm={deleteMutation.mutate}
        onClose={() => setIsConfirmingDelete(false)}
      />
    </>
  );
}
