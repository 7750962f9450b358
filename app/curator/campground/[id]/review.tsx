import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { ReviewFields } from '@/components/reviews/ReviewFields';
import { FormFooter } from '@/components/ui/FormFooter';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Text } from '@/components/ui/Text';
import { getSubmitErrorMessage } from '@/lib/api/getSubmitErrorMessage';
import { hasErrorCode } from '@/lib/curator/api/hasErrorCode';
import { useCuratorCampground } from '@/lib/curator/campgrounds/queries';
import { useAddCuratorReview } from '@/lib/curator/reviews/queries';
import { reviewFormSchema } from '@/lib/reviews/reviewForm';
import { useReviewerStore } from '@/lib/reviews/reviewerStore';

export default function CuratorReviewScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: campground } = useCuratorCampground(id);
  const author = useReviewerStore((state) => state.author);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(reviewFormSchema),
    defaultValues: { rating: 0, text: '', author },
  });
  const { mutate, status, error } = useAddCuratorReview(id);

  return (
    <Screen>
      <ScreenHeader title="Curator’s review" />
      <ScreenScrollView>
        {campground && (
          <Text role="heading" variant="figure">
            {campground.name}
          </Text>
        )}
        <ReviewFields control={control} />
        <Notice
          icon="shield-checkmark-outline"
          message="Travelers see it with a Curator badge. It counts toward the rating."
        />
      </ScreenScrollView>
      <FormFooter
        submitLabel="Post review"
        onSubmit={handleSubmit((values) => mutate(values))}
        status={status}
        errorMessage={getSubmitErrorMessage(hasErrorCode(error, 'sign_in_required') ? null : error, formState.errors)}
        hasChanges={formState.isDirty}
      />
    </Screen>
  );
}
