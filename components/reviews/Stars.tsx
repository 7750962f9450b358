import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { STAR_VALUES } from '@/lib/reviews/reviewForm';

function getStarIcon(value: number, rating: number) {
  if (rating >= value - 0.25) return 'star';
  return rating >= value - 0.75 ? 'star-half' : 'star-outline';
}

/** Draws `rating` to the nearest half star. */
export function Stars({ rating }: { rating: number }) {
  return (
    <View accessible role="img" aria-label={`${rating} out of 5 stars`} style={styles.stars}>
      {STAR_VALUES.map((value) => (
        <Icon key={value} name={getStarIcon(value, rating)} size={14} color="star" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', gap: 1 },
});
