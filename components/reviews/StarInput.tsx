import { StyleSheet, View } from 'react-native';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { playLightHaptic } from '@/lib/feedback/haptics';
import { formatCount } from '@/lib/format/count';
import { STAR_VALUES } from '@/lib/reviews/reviewForm';

const RATING_LABELS = ['Tap to rate', 'Poor', 'Fair', 'Good', 'Great', 'Excellent'];

interface StarInputProps {
  /** From 1 to 5, or 0 while no star is chosen. */
  value: number;
  onChange: (rating: number) => void;
  error?: string;
}

export function StarInput({ value, onChange, error }: StarInputProps) {
  function selectRating(rating: number) {
    playLightHaptic();
    onChange(rating);
  }

  return (
    <Field label="Rating" error={error}>
      <Row wrap gap="md">
        <View role="radiogroup" aria-label="Rating" style={styles.stars}>
          {STAR_VALUES.map((rating) => (
            <Touchable
              key={rating}
              role="radio"
              aria-label={formatCount(rating, 'star')}
              aria-checked={rating === value}
              onPress={() => selectRating(rating)}
              style={styles.star}
            >
              <Icon
                name={rating <= value ? 'star' : 'star-outline'}
                size={38}
                color={rating <= value ? 'star' : 'borderStrong'}
              />
            </Touchable>
          ))}
        </View>
        <Text variant={value ? 'headline' : 'support'} color={value ? 'text' : 'textMuted'}>
          {RATING_LABELS[value]}
        </Text>
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row' },
  star: { height: 48, justifyContent: 'center', width: 48 },
});
