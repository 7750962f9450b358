import { useController, type Control } from 'react-hook-form';
import { CountedTextField } from '@/components/ui/CountedTextField';
import { TextField } from '@/components/ui/TextField';
import { MAX_REVIEW_LENGTH, type ReviewFormValues } from '@/lib/reviews/reviewForm';
import { StarInput } from './StarInput';

/** The fields of a form whose resolver is `reviewFormSchema`. */
export function ReviewFields({ control }: { control: Control<ReviewFormValues> }) {
  const { field: rating, fieldState: ratingState } = useController({ control, name: 'rating' });
  const {
    field: { ref: textRef, ...text },
    fieldState: textState,
  } = useController({ control, name: 'text' });
  const {
    field: { ref: authorRef, ...author },
    fieldState: authorState,
  } = useController({ control, name: 'author' });
  return (
    <>
      <StarInput value={rating.value} onChange={rating.onChange} error={ratingState.error?.message} />
      <CountedTextField
        ref={textRef}
        label="Review (optional)"
        placeholder="How was the ride out? The sites? The hookups?"
        characterLimit={MAX_REVIEW_LENGTH}
        value={text.value}
        onChangeText={text.onChange}
        error={textState.error?.message}
      />
      <TextField
        ref={authorRef}
        label="Display name"
        hint="Shown with your review. A first name is plenty."
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        value={author.value}
        onChangeText={author.onChange}
        error={authorState.error?.message}
      />
    </>
  );
}
