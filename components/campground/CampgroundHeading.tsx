import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { formatTown } from '@/lib/catalog/formatTown';
import type { Campground } from '@/lib/catalog/types';

/** Names the campground that a form or a list is about. */
export function CampgroundHeading({ campground }: { campground: Campground }) {
  return (
    <View>
      <Text role="heading" variant="figure">
        {campground.name}
      </Text>
      <Text variant="support" color="textSecondary">
        {formatTown(campground)}
      </Text>
    </View>
  );
}
